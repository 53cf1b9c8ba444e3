import {DeleteAccountScreen} from '../../Screens/Account/DeleteAccountScreen';
import {EditProfileScreen} from '../../Screens/Account/EditProfileScreen';
import {InboxScreen} from '../../Screens/Account/InboxScreen';

export const ACCOUNT_SCREENS = {
  EditProfile: EditProfileScreen,
  DeleteAccount: DeleteAccountScreen,
  Inbox: InboxScreen,
};
