import {useTranslation} from 'react-i18next';
import {Button} from '../../../Components/Common/Button';
import {ResourceList} from '../../../Components/Common/ResourceList';
import {Screen} from '../../../Components/Common/Screen';
import {StateMessage} from '../../../Components/Common/StateMessage';
import {ChipSelector} from '../../../Components/Operator/ChipSelector';
import {ListingRow} from '../../../Components/Operator/Listings/ListingRow';
import {useResource} from '../../../Hooks/useResource';
import {listAllListings} from '../../../Services/Api/listingsApi';
import {filterListings, LISTING_CATEGORIES} from '../../../Services/listings';

/** Every listing of one category, hidden ones included. Route params: `{category?}`. */
export function ListingsScreen({navigation, route}) {
  const {t} = useTranslation();
  const listings = useResource(listAllListings);
  const category = route.params?.category ?? 'tour';
  const openForm = listing =>
    navigation.navigate('ListingForm', {category, listing});

  return (
    <Screen
      title={t('listings.title')}
      subtitle={t('listings.subtitle')}
      onBack={navigation.goBack}
      footer={
        <Button
          icon="plus"
          title={t(`listings.categories.${category}.add`)}
          onPress={() => openForm()}
        />
      }>
      <ResourceList
        resource={listings}
        items={listings.data && filterListings(listings.data, category)}
        header={
          <ChipSelector
            options={LISTING_CATEGORIES.map(value => ({
              value,
              label: t(`listings.categories.${value}.label`),
            }))}
            value={category}
            onChange={value => navigation.setParams({category: value})}
          />
        }
        renderItem={listing => (
          <ListingRow
            listing={listing}
            category={category}
            onPress={() => openForm(listing)}
          />
        )}
        empty={
          <StateMessage
            illustration="noTrips"
            title={t(`listings.categories.${category}.empty`)}
            message={t('listings.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
