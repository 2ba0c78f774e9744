export type MeterProfile = {
  /** The characteristic that carries readings. It identifies the profile better than a name or a service. */
  characteristic: string;
  format: 'bosch' | 'leica-0101' | 'leica-010d';
};

const leicaUuid = (short: string): string => `3ab1${short}-f831-4395-b29d-570977d5bf94`;

export const LEICA_UNIT_CHARACTERISTIC = leicaUuid('0102');

/** In order of preference: a DISTO that has both characteristics would send each reading twice. */
export const PROFILES = {
  boschA: { characteristic: '00004301-0000-0041-5253-534f46540000', format: 'bosch' },
  boschB: { characteristic: '02a6c0d1-0451-4000-b000-fb3210111989', format: 'bosch' },
  boschC: { characteristic: '02a6c0d2-0451-4000-b000-fb3210111989', format: 'bosch' },
  leica0101: { characteristic: leicaUuid('0101'), format: 'leica-0101' },
  leica010d: { characteristic: leicaUuid('010d'), format: 'leica-010d' },
} as const satisfies Record<string, MeterProfile>;

export const sameUuid = (a: string, b: string): boolean => a.toLowerCase() === b.toLowerCase();

export const profileAmong = (characteristics: readonly string[]): MeterProfile | undefined =>
  Object.values(PROFILES).find((profile) =>
    characteristics.some((uuid) => sameUuid(uuid, profile.characteristic)),
  );

const METER_NAME = /^((bosch )?(glm|plr) ?\d|[au]d 50c|disto\b)/i;

// Profile C's service is missing on purpose: it belongs to Bosch as a company, drills and all.
const METER_SERVICES = [
  { uuid: '00005301-0000-0041-5253-534f46540000', label: 'Bosch laser' },
  { uuid: '02a6c0d0-0451-4000-b000-fb3210111989', label: 'Bosch laser' },
  { uuid: leicaUuid('0100'), label: 'Leica laser' },
];

/** What to list an advertising device as, if it is a meter. Some have no name, and some name no service. */
export function meterName(advertised: string | null, services: readonly string[]): string | undefined {
  const name = advertised?.trim() ?? '';
  if (METER_NAME.test(name)) return name;
  const known = METER_SERVICES.find(({ uuid }) => services.some((service) => sameUuid(service, uuid)));
  return known && (name || known.label);
}
