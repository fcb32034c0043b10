import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {
  registerLawyer,
  type ModeratedLawyer,
  cancelDeletionRequest,
  setLawyerApproval,
} from '../../src/api/generated/client';
import {joinDetails} from '../../src/utils/text';
import {ActionForm, InputField, QueryList} from './controls';
import {lawyersQuery} from './lawyersQuery';

function LawyerRow({lawyer}: {lawyer: ModeratedLawyer}): ReactElement {
  const {id, approvalStatus} = lawyer;
  return (
    <li>
      <div>
        <strong>{lawyer.fullName}</strong>{' '}
        <span className={`tag ${approvalStatus}`}>{approvalStatus}</span>
        <p>{joinDetails(lawyer.email, lawyer.rejectionReason)}</p>
      </div>
      {approvalStatus !== 'approved' && (
        <ActionForm
          onSubmit={() => setLawyerApproval(id, {approvalStatus: 'approved'})}>
          <button>Approve</button>
        </ActionForm>
      )}
      {approvalStatus !== 'pending' && (
        <ActionForm
          onSubmit={() => setLawyerApproval(id, {approvalStatus: 'pending'})}>
          <button>Set pending</button>
        </ActionForm>
      )}
      {approvalStatus !== 'rejected' && (
        <ActionForm
          onSubmit={({rejectionReason}) =>
            setLawyerApproval(id, {approvalStatus: 'rejected', rejectionReason})
          }>
          <input
            required
            name="rejectionReason"
            aria-label="Rejection reason"
            placeholder="Reason"
          />
          <button className="danger">Reject</button>
        </ActionForm>
      )}
      {lawyer.deletionRequestedAt && (
        <div className="notice">
          <p>This lawyer asked for their data to be deleted.</p>
          <ActionForm onSubmit={() => cancelDeletionRequest(id)}>
            <button>Undo deletion</button>
          </ActionForm>
        </div>
      )}
    </li>
  );
}

function InvitationForm(): ReactElement {
  return (
    <ActionForm
      layout="stack"
      successText="Registered. The link to set a password is in the mailbox."
      onSubmit={({fullName, email, licenceNumber, city}) =>
        registerLawyer({fullName, email, licenceNumber, city})
      }>
      <h2>Register a lawyer</h2>
      <div className="columns">
        <InputField required label="Name" name="fullName" />
        <InputField required label="Email" name="email" />
        <InputField required label="Licence number" name="licenceNumber" />
        <InputField required label="City" name="city" />
      </div>
      <div>
        <button className="primary">Send invitation</button>
      </div>
    </ActionForm>
  );
}

export function LawyersPanel(): ReactElement {
  return (
    <>
      <QueryList
        query={useQuery(lawyersQuery)}
        emptyText="No lawyer is registered.">
        {lawyers => (
          <ul className="rows">
            {lawyers.map(lawyer => (
              <LawyerRow key={lawyer.id} lawyer={lawyer} />
            ))}
          </ul>
        )}
      </QueryList>
      <InvitationForm />
    </>
  );
}
