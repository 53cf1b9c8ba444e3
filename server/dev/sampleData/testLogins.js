import {
  findOrInsertProfile,
  updateProfileFields,
} from '../../src/modules/profiles/profileRepository.js';

export const TEST_LOGINS = [
  {phone: '+6281255500101', name: 'Siti Rahmawati', role: 'traveller'},
  {phone: '+6281255500102', name: 'Hasan Basri', role: 'operator'},
];

export async function insertTestLogins({db}) {
  for (const {phone, name, role} of TEST_LOGINS) {
    const profile = await findOrInsertProfile(db, {phone, language: 'id'});
    await updateProfileFields(db, profile.id, {
      name: profile.name || name,
      role,
    });
  }
}
