import {buildAppointment} from '../../fake-api/records/appointments';
import {CRASH_SCENE_NAME, defineScene} from '../scene';

defineScene(CRASH_SCENE_NAME, async ({account, launchApp}) => {
  account.appointments = [buildAppointment({client: undefined})];
  await launchApp();
});
