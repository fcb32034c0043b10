import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {listReports} from '../../src/api/generated/client';
import {QueryList} from './controls';
import {fetchAllPages} from './fetchAllPages';

export function ReportsPanel(): ReactElement {
  const query = useQuery({
    queryKey: ['reports'],
    queryFn: () => fetchAllPages(listReports),
  });
  return (
    <QueryList
      query={query}
      emptyText="No reports. A lawyer sends one from an appointment’s menu.">
      {reports => (
        <ul className="rows">
          {reports.map(report => (
            <li key={report.id}>
              <div>
                <strong>{report.lawyerName}</strong> reported{' '}
                <strong>{report.clientName}</strong>{' '}
                <span className="tag rejected">
                  {report.reason.replaceAll('_', ' ')}
                </span>
                <p>{report.details}</p>
              </div>
              <p>{new Date(report.createdAt).toLocaleString()}</p>
            </li>
          ))}
        </ul>
      )}
    </QueryList>
  );
}
