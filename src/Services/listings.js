/** Groups and describes listings for the operator. A category is `tour`, `shuttle` or a PlaceKind. */
import {getLocalizedField, i18n} from '../Localization/i18n';
import {formatRupiah} from './currency';
import {filterPlacesByKind, formatPriceHint, PLACE_KINDS} from './places';
import {joinDetails} from './text';

export const LISTING_CATEGORIES = ['tour', ...PLACE_KINDS, 'shuttle'];

/** @returns {import('./Api/listingsApi').ListingCollection} */
export const getListingCollection = category =>
  ({tour: 'tours', shuttle: 'shuttleFares'})[category] ?? 'places';

/** Returns one category of the `listAllListings` response. */
export function filterListings(listings, category) {
  const items = listings[getListingCollection(category)];
  return PLACE_KINDS.includes(category)
    ? filterPlacesByKind(items, category)
    : items;
}

/** @returns {{title: string, subtitle: string}} */
export function describeListing(listing, category) {
  if (category === 'tour') {
    return {
      title: getLocalizedField(listing, 'title'),
      subtitle: joinDetails(
        formatRupiah(listing.priceIdr),
        i18n.t('tours.duration', {count: listing.durationHours}),
      ),
    };
  }
  if (category === 'shuttle') {
    return {
      title: joinDetails(
        listing.zone,
        i18n.t(`trip.vehicles.${listing.vehicle}`),
      ),
      subtitle: joinDetails(
        formatRupiah(listing.priceIdr),
        i18n.t('shuttle.seats', {count: listing.seats}),
        i18n.t(`trip.ports.${listing.port}`),
      ),
    };
  }
  return {
    title: getLocalizedField(listing, 'name'),
    subtitle: joinDetails(
      listing.area,
      listing.priceHint && formatPriceHint(listing.priceHint),
    ),
  };
}
