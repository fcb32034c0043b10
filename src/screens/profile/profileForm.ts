import * as v from 'valibot';
import type {Profile} from '../../api/generated/client';
import {UpdateProfileBody} from '../../api/generated/validation';
import {
  createOptionalTextSchema,
  createTextSchema,
  getCharacterLimit,
} from '../../utils/formSchemas';

const {entries} = UpdateProfileBody;

export const BIO_CHARACTER_LIMIT = getCharacterLimit(entries.bio);

export const profileSchema = v.object({
  fullName: createTextSchema(v.unwrap(entries.fullName)),
  bio: createTextSchema(v.unwrap(entries.bio)),
  practiceAreas: v.unwrap(entries.practiceAreas),
  languages: v.unwrap(entries.languages),
  city: createTextSchema(v.unwrap(entries.city)),
  officeAddress: createOptionalTextSchema(entries.officeAddress),
  videoUrl: createOptionalTextSchema(entries.videoUrl),
});

export function toProfileValues(
  profile: Profile,
): v.InferInput<typeof profileSchema> {
  const {fullName, bio, practiceAreas, languages, city} = profile;
  return {
    fullName,
    bio,
    practiceAreas,
    languages,
    city,
    officeAddress: profile.officeAddress ?? '',
    videoUrl: profile.videoUrl ?? '',
  };
}
