import {useCallback, useDeferredValue, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {ResourceList} from '../../../Components/Common/ResourceList';
import {Screen} from '../../../Components/Common/Screen';
import {ScreenHeader} from '../../../Components/Common/ScreenHeader';
import {SegmentedControl} from '../../../Components/Common/SegmentedControl';
import {StateMessage} from '../../../Components/Common/StateMessage';
import {SearchField} from '../../../Components/Forms/SearchField';
import {BookingCheckInSheet} from '../../../Components/Operator/Boarding/BookingCheckInSheet';
import {ManifestRow} from '../../../Components/Operator/Boarding/ManifestRow';
import {ManifestSummary} from '../../../Components/Operator/Boarding/ManifestSummary';
import {useIsOffline} from '../../../Hooks/useIsOffline';
import {useResource} from '../../../Hooks/useResource';
import {getManifest, getVoyage} from '../../../Services/Api/voyagesApi';
import {BOARDING_REFRESH_INTERVAL_MS} from '../../../Services/checkIn';
import {filterManifest} from '../../../Services/manifest';
import {formatVoyageSubtitle} from '../../../Services/voyages';
import {spacing} from '../../../Theme';

const STATUS_FILTERS = ['all', 'confirmed', 'used'];
const NO_ENTRIES = [];
// In screen heights. The default of 21 keeps about 170 rows mounted.
const LIST_WINDOW_SIZE = 7;

/** A voyage's passengers, with search, check-in and export. Route params: `{voyageId}`. */
export function ManifestScreen({navigation, route}) {
  const {t} = useTranslation();
  const {voyageId} = route.params;
  const isOffline = useIsOffline();
  const {data: voyage} = useResource(getVoyage, voyageId);
  const manifest = useResource(getManifest, voyageId, {
    pollingInterval: BOARDING_REFRESH_INTERVAL_MS,
  });
  const list = useRef(null);
  const [query, setQuery] = useState('');
  const [bookingStatus, setBookingStatus] = useState('all');
  const [selectedBookingId, setSelectedBookingId] = useState(null);

  const deferredQuery = useDeferredValue(query);
  const entries = manifest.data?.items ?? NO_ENTRIES;
  const matchingEntries = useMemo(
    () => filterManifest(entries, {query: deferredQuery, bookingStatus}),
    [entries, deferredQuery, bookingStatus],
  );
  const selectedEntries = entries.filter(
    ({bookingId}) => bookingId === selectedBookingId,
  );
  const emptyKey = entries.length > 0 ? 'manifest.noMatch' : 'manifest.empty';

  function handleQueryChange(text) {
    setQuery(text);
    list.current.scrollToOffset({offset: 0, animated: false});
  }

  const handleCheckIn = useCallback(({bookingId}) => {
    Keyboard.dismiss();
    setSelectedBookingId(bookingId);
  }, []);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('manifest.title')}
          subtitle={voyage && formatVoyageSubtitle(voyage)}
          onBack={navigation.goBack}
          overlap={spacing.xl}>
          <SearchField
            placeholder={t('manifest.search')}
            value={query}
            onChange={handleQueryChange}
          />
        </ScreenHeader>
      }>
      <ResourceList
        ref={list}
        resource={manifest}
        items={matchingEntries}
        windowSize={LIST_WINDOW_SIZE}
        keyboardDismissMode="on-drag"
        header={
          entries.length > 0 && (
            <>
              {query === '' && (
                <ManifestSummary voyageId={voyageId} entries={entries} />
              )}
              <SegmentedControl
                options={STATUS_FILTERS.map(value => ({
                  value,
                  label: t(`manifest.filters.${value}`),
                }))}
                value={bookingStatus}
                onChange={setBookingStatus}
              />
            </>
          )
        }
        renderItem={entry => (
          <ManifestRow
            entry={entry}
            isDisabled={isOffline}
            onCheckIn={handleCheckIn}
          />
        )}
        empty={
          <StateMessage
            illustration="noTrips"
            title={t(`${emptyKey}.title`)}
            message={t(`${emptyKey}.message`)}
          />
        }
      />
      {selectedEntries.length > 0 && (
        <BookingCheckInSheet
          voyageId={voyageId}
          entries={selectedEntries}
          onClose={() => setSelectedBookingId(null)}
        />
      )}
    </Screen>
  );
}
