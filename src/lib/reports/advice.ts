import type {ReportBlock} from '../../models/report';
import {getHelpMessage, type HelpTopic} from '../help/helpRules';

export function createAdviceBlock(topic: HelpTopic): ReportBlock {
  const {title, body} = getHelpMessage(topic);
  return {kind: 'sentence', text: `${title}. ${body}`};
}
