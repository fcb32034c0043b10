import {createContext, useContext} from 'react';

/** The signed-in lawyer's IANA zone. Every date is shown in it, never in the phone's. */
export const TimeZoneContext = createContext('America/Mexico_City');

export function useTimeZone(): string {
  return useContext(TimeZoneContext);
}
