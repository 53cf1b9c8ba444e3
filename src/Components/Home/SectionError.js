import {useTranslation} from 'react-i18next';
import {formatApiError} from '../../Services/errorMessage';
import {SectionedCard} from '../Common/Card';
import {IconButton} from '../Common/IconButton';
import {ListRow} from '../Common/ListRow';

/** In place of one Home section whose resource failed: what did not load, why, and Retry. */
export function SectionError({title, resource: {error, refetch}}) {
  const {t} = useTranslation();
  return (
    <SectionedCard>
      <ListRow
        title={title}
        subtitle={formatApiError(error)}
        trailing={
          <IconButton
            variant="tonal"
            icon="refresh"
            label={`${t('common.retry')}: ${title}`}
            onPress={() => refetch()}
          />
        }
      />
    </SectionedCard>
  );
}
