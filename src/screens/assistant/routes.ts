import {AssistantScreen} from './AssistantScreen';

export const assistantRoutes = {
  Assistant: {screen: AssistantScreen, linking: 'assistant'},
};
