import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../../Components/Common/Toast';
import {ClassFields} from '../../../Components/Operator/Schedules/ClassFields';
import {RecurrenceFields} from '../../../Components/Operator/Schedules/RecurrenceFields';
import {RouteFields} from '../../../Components/Operator/Schedules/RouteFields';
import {SchedulePreviewSheet} from '../../../Components/Operator/Schedules/SchedulePreviewSheet';
import {TimeFields} from '../../../Components/Operator/Schedules/TimeFields';
import {useServerNow} from '../../../Hooks/useServerNow';
import {
  useCreateScheduleMutation,
  usePreviewScheduleMutation,
} from '../../../Services/Api/voyagesApi';
import {getWibDate} from '../../../Services/dateTime';
import {groupByVoyage} from '../../../Services/departures';
import {
  buildScheduleInput,
  buildScheduleValues,
} from '../../../Services/voyageForm';
import {ScheduleFormFrame} from './ScheduleFormFrame';

/**
 * Adds a voyage once, or on chosen weekdays after a preview.
 * Route params: `{date, template?}`, where `template` is a voyage to copy.
 */
export function NewScheduleScreen({navigation, route}) {
  const {t} = useTranslation();
  const showToast = useToast();
  const today = getWibDate(useServerNow());
  const {date, template} = route.params;
  const [previewSchedule, preview] = usePreviewScheduleMutation();
  const [createSchedule, creation] = useCreateScheduleMutation();
  const form = useForm({
    mode: 'onTouched',
    defaultValues: buildScheduleValues(date > today ? date : today, template),
  });
  const isRecurring = useWatch({control: form.control, name: 'isRecurring'});

  function closePreview() {
    preview.reset();
    creation.reset();
  }

  async function saveSchedule(schedule) {
    const {data} = await createSchedule(schedule);
    // The reply can arrive after the operator has left the form.
    if (data && navigation.isFocused()) {
      closePreview();
      showToast(
        t('schedules.create.done', {count: groupByVoyage(data.items).length}),
      );
      navigation.popTo('Schedules', {date: getWibDate(data.items[0].departAt)});
    }
  }

  function handleSubmit(values) {
    const schedule = buildScheduleInput(values);
    return schedule.recurrence
      ? previewSchedule(schedule)
      : saveSchedule(schedule);
  }

  return (
    <ScheduleFormFrame
      form={form}
      title={t('schedules.create.title')}
      subtitle={t('schedules.create.subtitle')}
      submitTitle={t(isRecurring ? 'schedules.create.preview' : 'common.save')}
      error={isRecurring ? preview.error : creation.error}
      onSubmit={handleSubmit}>
      <RouteFields isNewVoyage form={form} />
      <TimeFields form={form} />
      <ClassFields form={form} />
      <RecurrenceFields form={form} />
      {preview.isSuccess && (
        <SchedulePreviewSheet
          schedule={preview.originalArgs}
          occurrences={preview.data.items}
          isSaving={creation.isLoading}
          error={creation.error}
          onConfirm={() => saveSchedule(preview.originalArgs)}
          onClose={closePreview}
        />
      )}
    </ScheduleFormFrame>
  );
}
