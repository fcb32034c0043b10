import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {SectionHeader} from '../../components/SectionHeader';

const CONSEQUENCES = [
  {name: 'unlisted', icon: EyeOff, tone: 'warning'},
  {name: 'erased', icon: Trash, tone: 'danger'},
  {name: 'reversible', icon: Undo2, tone: 'success'},
] as const;

export function DeletionConsequences(): ReactNode {
  const {t} = useTranslation('account', {keyPrefix: 'deletion'});

  return (
    <>
      <SectionHeader title={t('consequencesTitle')} />
      <ListGroup>
        {CONSEQUENCES.map(({name, icon, tone}) => (
          <ListRow
            key={name}
            title={t(`${name}.title`)}
            subtitle={t(`${name}.detail`)}
            leading={<IconTile icon={icon} tone={tone} />}
          />
        ))}
      </ListGroup>
    </>
  );
}
