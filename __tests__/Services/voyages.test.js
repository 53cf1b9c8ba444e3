import {findNextVoyage, listVoyageActions} from '../../src/Services/voyages';
import {buildVoyage} from '../support/voyageBuilders';

describe('listVoyageActions', () => {
  it.each([
    ['scheduled', false, ['edit', 'copy', 'delay', 'cancel']],
    ['delayed', false, ['edit', 'copy', 'delay', 'resume', 'cancel']],
    ['departed', false, ['copy', 'delay', 'cancel']],
    ['cancelled', true, ['copy', 'delete']],
  ])(
    'for status=%s and isDeletable=%s lists %j',
    (status, isDeletable, expected) => {
      expect(listVoyageActions({status, isDeletable})).toEqual(expected);
    },
  );
});

describe('findNextVoyage', () => {
  it.each([
    {status: 'departed'},
    {status: 'cancelled'},
    {status: 'delayed', isDepartureTimeUnknown: true},
  ])('skips a voyage with %j', state => {
    const voyages = [buildVoyage(state), buildVoyage({id: 'later'})];

    expect(findNextVoyage(voyages).id).toBe('later');
  });

  it('returns a voyage without a time when no other is pending', () => {
    const voyages = [
      buildVoyage({status: 'departed'}),
      buildVoyage({
        id: 'delayed',
        status: 'delayed',
        isDepartureTimeUnknown: true,
      }),
    ];

    expect(findNextVoyage(voyages).id).toBe('delayed');
  });
});
