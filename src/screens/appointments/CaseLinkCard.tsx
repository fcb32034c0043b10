import FolderOpen from 'lucide-react-native/icons/folder-open';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentDetail} from '../../api/generated/client';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';

export function CaseLinkCard({
  appointment: {caseFile},
}: {
  appointment: AppointmentDetail;
}): ReactNode {
  const {t} = useTranslation('appointments', {keyPrefix: 'case'});
  return (
    caseFile && (
      <ListGroup>
        <ListRow
          leading={<IconTile icon={FolderOpen} />}
          title={caseFile.title}
          subtitle={t(`status.${caseFile.status}`)}
        />
      </ListGroup>
    )
  );
}
