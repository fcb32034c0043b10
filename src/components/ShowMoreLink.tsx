import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {VisibleItems} from '../hooks/useVisibleItems';
import {TextLink} from './TextLink';

/** Follows a `useVisibleItems` list. Renders nothing once every item is visible. */
export function ShowMoreLink({list}: {list: VisibleItems<unknown>}): ReactNode {
  const {t} = useTranslation();

  if (list.hiddenCount === 0) {
    return null;
  }
  return (
    <TextLink
      label={t('actions.showMore', {count: list.hiddenCount})}
      onPress={list.showMore}
    />
  );
}
