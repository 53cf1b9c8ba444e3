import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../Components/Common/AppText';
import {Screen} from '../../../Components/Common/Screen';
import {ScrollContent} from '../../../Components/Common/ScrollContent';
import {useToast} from '../../../Components/Common/Toast';
import {DiscardGuard} from '../../../Components/Forms/DiscardGuard';
import {FormField} from '../../../Components/Forms/FormField';
import {PlaceFields} from '../../../Components/Operator/Listings/PlaceFields';
import {ShuttleFareFields} from '../../../Components/Operator/Listings/ShuttleFareFields';
import {TourFields} from '../../../Components/Operator/Listings/TourFields';
import {VisibilityCard} from '../../../Components/Operator/Listings/VisibilityCard';
import {SubmitFooter} from '../../../Components/Sections/SubmitFooter';
import {useExclusiveAction} from '../../../Hooks/useExclusiveAction';
import {useListingPhotos} from '../../../Hooks/useListingPhotos';
import {useSaveListingMutation} from '../../../Services/Api/listingsApi';
import {formatApiError} from '../../../Services/errorMessage';
import {
  buildPlaceInput,
  buildPlaceValues,
  buildShuttleFareInput,
  buildShuttleFareValues,
  buildTourInput,
  buildTourValues,
  findRefusedField,
} from '../../../Services/listingForms';
import {getListingCollection} from '../../../Services/listings';

const FORMS = {
  tours: {
    Fields: TourFields,
    buildValues: buildTourValues,
    buildInput: buildTourInput,
  },
  places: {
    Fields: PlaceFields,
    buildValues: buildPlaceValues,
    buildInput: buildPlaceInput,
  },
  shuttleFares: {
    Fields: ShuttleFareFields,
    buildValues: buildShuttleFareValues,
    buildInput: buildShuttleFareInput,
  },
};

/** Creates a listing, or edits and hides one. Route params: `{category, listing?}`. */
export function ListingFormScreen({navigation, route}) {
  const {t} = useTranslation();
  const showToast = useToast();
  const {category, listing = {}} = route.params;
  const collection = getListingCollection(category);
  const {Fields, buildValues, buildInput} = FORMS[collection];
  const defaultValues = buildValues(listing, category);
  const gallery = useListingPhotos(listing);
  const [saveListing, {error}] = useSaveListingMutation();
  const {
    control,
    handleSubmit,
    setError,
    setValue,
    formState: {errors, isDirty, isSubmitted},
  } = useForm({mode: 'onTouched', defaultValues});
  // Focus scrolls a field into view but not the message under it, so the footer repeats it.
  const firstFieldError = Object.keys(defaultValues)
    .map(name => errors[name])
    .find(Boolean);

  function showRefusal(refusal) {
    const field = findRefusedField(refusal, defaultValues);
    if (field) {
      setError(field, {message: formatApiError(refusal)}, {shouldFocus: true});
    }
  }

  async function saveValues(values) {
    const photoIds = gallery.photos.map(({id}) => id);
    const result = await saveListing({
      collection,
      id: listing.id,
      input: buildInput(values, photoIds),
    });
    if (result.error) {
      showRefusal(result.error);
      return;
    }
    showToast(t(values.active ? 'listings.saved' : 'listings.savedHidden'));
    // The reply can arrive after the operator has left the form.
    if (navigation.isFocused()) {
      navigation.popTo('Listings', {category: values.kind ?? category});
    }
  }

  const [submitForm, isSubmitting] = useExclusiveAction(
    handleSubmit(saveValues),
  );

  return (
    <Screen
      title={t(
        `listings.categories.${category}.${listing.id ? 'edit' : 'add'}`,
      )}
      onBack={navigation.goBack}
      footer={
        <>
          {isSubmitted && firstFieldError && (
            <AppText variant="caption" color="danger" align="center">
              {t('listings.validation.summary', {
                reason: firstFieldError.message,
              })}
            </AppText>
          )}
          {!gallery.isUploaded && (
            <AppText variant="caption" color="textSecondary" align="center">
              {t('listings.photos.unfinished')}
            </AppText>
          )}
          <SubmitFooter
            title={t('common.save')}
            error={
              error && !findRefusedField(error, defaultValues) ? error : null
            }
            isDisabled={!gallery.isUploaded}
            isLoading={isSubmitting}
            onSubmit={submitForm}
            onSignIn={() => navigation.navigate('SignIn')}
          />
        </>
      }>
      <ScrollContent>
        <FormField
          component={VisibilityCard}
          control={control}
          name="active"
          isBookable={collection !== 'places'}
        />
        <Fields control={control} setValue={setValue} gallery={gallery} />
      </ScrollContent>
      <DiscardGuard isDirty={isDirty || gallery.isDirty} />
    </Screen>
  );
}
