import {runTransaction} from '../../db/transaction.js';
import {NotFoundError, ProblemError} from '../../lib/errors.js';
import {requirePhone} from '../../lib/phone.js';
import {requireLine} from '../../lib/text.js';
import {
  getPrivateImageUrl,
  storePrivateImage,
} from '../files/privateImageService.js';
import {
  findOrInsertProfile,
  findProfileByPhone,
  lockProfile,
  updateProfileFields,
  updateProfilePhotoKey,
} from './profileRepository.js';

/** Converts a profile row to the API's Profile. */
export function serializeProfile(context, profile) {
  const {id, authUserId, name, phone, language, role, notificationsEnabled} =
    profile;
  const photoUrl = getPrivateImageUrl(context, profile.photoKey);
  return {
    id,
    authUserId,
    name,
    phone,
    photoUrl,
    language,
    role,
    notificationsEnabled,
  };
}

/** Locks the caller's profile, unless its deletion was requested after the session was read. */
export async function lockActiveProfile(transaction, profileId) {
  const profile = await lockProfile(transaction.db, profileId);
  if (profile.deletionRequestedAt) {
    throw new ProblemError(
      401,
      'unauthorized',
      `profile ${profileId} was deleted`,
    );
  }
  return profile;
}

/**
 * Changes the given fields of the caller's profile.
 * @param {{name?: string, language?: string, notificationsEnabled?: boolean, pushToken?: string}} changes
 */
export async function updateProfile(
  context,
  profile,
  {name, language, notificationsEnabled, pushToken},
) {
  const updatedProfile = await updateProfileFields(context.db, profile.id, {
    name: name && requireLine(name, 'name'),
    language,
    notificationsEnabled,
  });
  if (pushToken) {
    await context.pushGateway.register(pushToken, {profileId: profile.id});
  }
  return serializeProfile(context, updatedProfile);
}

async function replacePhotoKey(context, profileId, photoKey) {
  const {previousKey, profile} = await runTransaction(
    context,
    async transaction => {
      const lockedProfile = await lockActiveProfile(transaction, profileId);
      return {
        previousKey: lockedProfile.photoKey,
        profile: await updateProfilePhotoKey(
          transaction.db,
          profileId,
          photoKey,
        ),
      };
    },
  );
  if (previousKey) {
    await context.fileStorage.deleteFile(previousKey);
  }
  return serializeProfile(context, profile);
}

/** Stores `imageBytes` as the caller's photo, and deletes the previous one. */
export function setProfilePhoto(context, profile, imageBytes) {
  return storePrivateImage(context, {kind: 'avatar', imageBytes}, photoKey =>
    replacePhotoKey(context, profile.id, photoKey),
  );
}

/** Deletes the caller's photo. */
export function removeProfilePhoto(context, profile) {
  return replacePhotoKey(context, profile.id, null);
}

/**
 * Sets the role of a phone's profile. Granting `operator` creates the profile if needed.
 * @param {{phone: string, role: 'operator' | 'traveller'}} request `phone` as typed.
 */
export async function setProfileRole({db}, {phone: typedPhone, role}) {
  const phone = requirePhone(typedPhone);
  const profile =
    role === 'operator'
      ? await findOrInsertProfile(db, {phone, language: 'id'})
      : await findProfileByPhone(db, phone);
  if (!profile) {
    throw new NotFoundError('profile with phone', phone);
  }
  return updateProfileFields(db, profile.id, {role});
}
