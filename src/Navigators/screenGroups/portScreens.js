import {CheckInScreen} from '../../Screens/Operator/Boarding/CheckInScreen';
import {ManifestScreen} from '../../Screens/Operator/Boarding/ManifestScreen';
import {PickupsScreen} from '../../Screens/Operator/Boarding/PickupsScreen';
import {OperatorHomeScreen} from '../../Screens/Operator/OperatorHomeScreen';
import {CancelVoyageScreen} from '../../Screens/Operator/Schedules/CancelVoyageScreen';
import {DelayVoyageScreen} from '../../Screens/Operator/Schedules/DelayVoyageScreen';
import {EditVoyageScreen} from '../../Screens/Operator/Schedules/EditVoyageScreen';
import {NewScheduleScreen} from '../../Screens/Operator/Schedules/NewScheduleScreen';
import {ResumeVoyageScreen} from '../../Screens/Operator/Schedules/ResumeVoyageScreen';
import {SchedulesScreen} from '../../Screens/Operator/Schedules/SchedulesScreen';
import {VoyageScreen} from '../../Screens/Operator/Schedules/VoyageScreen';

export const PORT_SCREENS = {
  OperatorHome: OperatorHomeScreen,
  Schedules: SchedulesScreen,
  NewSchedule: NewScheduleScreen,
  Voyage: VoyageScreen,
  EditVoyage: EditVoyageScreen,
  DelayVoyage: DelayVoyageScreen,
  ResumeVoyage: ResumeVoyageScreen,
  CancelVoyage: CancelVoyageScreen,
  Manifest: ManifestScreen,
  CheckIn: CheckInScreen,
  Pickups: PickupsScreen,
};
