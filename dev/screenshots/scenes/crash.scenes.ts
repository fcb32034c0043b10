import {buildAppointment} from '../../fake-api/records/appointments';
import {defineScene} from '../scene';

defineScene('crash', async ({account, launchApp}) => {
  account.appointments = [buildAppointment({client: undefined})];
  await launchApp();
});
