import type {
  AppointmentDetail,
  Profile,
} from '../../../src/api/generated/client';
import {
  addDays,
  addMinutes,
  getLocalDate,
  toInstant,
} from '../../../src/utils/dates';
import {generateId} from '../ids';
import {
  buildAppointment,
  buildAppointmentClient,
  buildHistoryEntry,
  buildProposal,
} from '../records/appointments';

type Matter = Pick<AppointmentDetail, 'client' | 'caseFile'>;

const BOOKING_LEAD_MINUTES = 6 * 24 * 60 + 89;

function buildMatter(
  fullName: string,
  mailbox: string,
  phone: string,
  title: string,
): Matter {
  return {
    client: buildAppointmentClient({
      fullName,
      email: `${mailbox}@example.com`,
      phone,
    }),
    caseFile: {id: generateId(), title, status: 'open'},
  };
}

function buildHistory({
  status,
  startsAt,
  endsAt,
  canceledBy,
  cancellationType,
  cancelReason,
  proposal,
}: AppointmentDetail): AppointmentDetail['history'] {
  const history = [
    buildHistoryEntry({
      startsAt,
      createdAt: addMinutes(startsAt, -BOOKING_LEAD_MINUTES),
    }),
  ];
  if (proposal) {
    history.unshift(
      buildHistoryEntry({
        type: 'proposal_sent',
        actor: 'lawyer',
        startsAt: proposal.proposedStartsAt,
        note: proposal.message,
        createdAt: proposal.createdAt,
      }),
    );
  }
  if (status !== 'pending') {
    history.unshift(
      buildHistoryEntry({
        type: cancellationType === 'no_show' ? 'no_show' : status,
        actor: canceledBy ?? 'lawyer',
        note: cancelReason,
        createdAt: endsAt,
      }),
    );
  }
  return history;
}

/** Six pending appointments, soonest first, then two canceled and five months of completed ones. */
export function buildSeedAppointments(
  now: Date,
  profile: Profile,
): AppointmentDetail[] {
  const today = getLocalDate(now.getTime(), profile.timezone);
  const getStart = (dayOffset: number, time: string): string =>
    toInstant(addDays(today, dayOffset), time, profile.timezone);

  const support = buildMatter(
    'María Fernanda Núñez',
    'maria',
    '+525655500111',
    'Pensión alimenticia',
  );
  const debt = buildMatter(
    'Jorge Ibáñez Ruiz',
    'jorge',
    '+525655500123',
    'Cobro de pagaré',
  );
  const dismissal = buildMatter(
    'Rosa Elena Castañeda',
    'rosa',
    '+525655500142',
    'Despido injustificado',
  );
  const estate = buildMatter(
    'Luis Ángel Treviño',
    'luis',
    '+525655500157',
    'Sucesión intestamentaria',
  );
  const divorce = buildMatter(
    'Ximena Olvera Paz',
    'ximena',
    '+525655500168',
    'Divorcio incausado',
  );
  const lease = buildMatter(
    'Héctor Salgado Mora',
    'hector',
    '+525655500179',
    'Renta de local',
  );
  const matters = [divorce, lease, debt, support, estate, dismissal];

  const appointments: Partial<AppointmentDetail>[] = [
    {...support, startsAt: getStart(0, '10:00')},
    {...debt, startsAt: getStart(0, '12:00'), mode: 'video'},
    {
      ...dismissal,
      startsAt: getStart(0, '17:00'),
      feeCentavos: 75_000,
      clientNote: 'Me despidieron sin liquidación. Llevo mi contrato.',
      proposal: buildProposal({
        proposedStartsAt: getStart(2, '11:00'),
        message: 'Me fijaron una audiencia. ¿Le queda bien este horario?',
        createdAt: getStart(-1, '18:15'),
        expiresAt: getStart(0, '17:00'),
      }),
    },
    {...estate, startsAt: getStart(1, '09:00'), mode: 'video'},
    {...divorce, startsAt: getStart(1, '16:00')},
    {...support, startsAt: getStart(3, '10:00')},
    {
      ...debt,
      startsAt: getStart(-3, '16:00'),
      status: 'canceled',
      cancelReason: 'Salgo de viaje por trabajo.',
    },
    {
      ...lease,
      startsAt: getStart(-6, '17:00'),
      status: 'canceled',
      canceledBy: 'lawyer',
      cancellationType: 'no_show',
    },
    ...Array.from({length: 60}, (_, index): Partial<AppointmentDetail> => ({
      ...matters[index % matters.length],
      status: 'completed',
      startsAt: getStart(
        -3 - Math.floor(index ** 2 / 24),
        `${10 + (index % 5)}:00`,
      ),
      mode: index % 3 === 1 ? 'video' : 'in_person',
      feeCentavos: index % 7 === 1 ? 75_050 : 80_000,
    })),
  ];

  return appointments.map(buildAppointment).map(appointment => ({
    ...appointment,
    location:
      appointment.mode === 'video'
        ? 'https://video.example.com/ana-robles'
        : profile.officeAddress,
    history: buildHistory(appointment),
  }));
}
