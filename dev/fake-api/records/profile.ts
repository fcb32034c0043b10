import type {Profile} from '../../../src/api/generated/client';
import {generateId} from '../ids';

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: generateId(),
    version: 1,
    email: 'ana.robles@example.com',
    approvalStatus: 'approved',
    rejectionReason: null,
    fullName: 'Ana Robles Vega',
    photoUrl: null,
    licenceNumber: '10482736',
    bio: '',
    practiceAreas: ['family'],
    city: 'Ciudad de México',
    languages: ['es'],
    timezone: 'America/Mexico_City',
    locale: 'es',
    officeAddress: null,
    videoUrl: null,
    ...overrides,
  };
}
