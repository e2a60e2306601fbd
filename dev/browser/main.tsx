import {AppRegistry} from 'react-native';
import {App} from '../../src/App';
import {mountPanel} from '../panel/mount';
import {showProblem} from '../preview/notice';
import {openPreview} from '../preview/preview';
import {signInFromFlag} from '../preview/server';
import {skipOnboarding} from '../preview/skipOnboarding';
import {startPlanFromFlag} from '../preview/trainingPlan';
import {browserServices, browserViews} from './services';

async function start(): Promise<void> {
  const preview = await openPreview();
  const services = browserServices(preview.surroundings);
  mountPanel(preview, services);
  await skipOnboarding(preview, services);
  await startPlanFromFlag(preview, services);
  await signInFromFlag(preview.address, services);
  AppRegistry.registerComponent('Daykeel', () => () => (
    <App services={services} views={browserViews} />
  ));
  AppRegistry.runApplication('Daykeel', {
    rootTag: document.getElementById('root'),
    initialProps: {},
  });
}

start().catch((error: unknown) => {
  showProblem(error);
  reportError(error);
});
