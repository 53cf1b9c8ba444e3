import {useResource} from '../../../Hooks/useResource';
import {listAllListings} from '../../../Services/Api/listingsApi';
import {listZones} from '../../../Services/shuttles';
import {Chip, ScrollRow} from '../../Common/Chip';
import {TextField} from '../../Forms/TextField';

/** A zone name, typed or picked from the zones that `port` already has. */
export function ZoneField({port, ...props}) {
  const fares = useResource(listAllListings).data?.shuttleFares ?? [];
  const zones = listZones(fares, port);
  return (
    <>
      <TextField
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        {...props}
      />
      {zones.length > 0 && (
        <ScrollRow role="radiogroup">
          {zones.map(({name}) => (
            <Chip
              key={name}
              label={name}
              isSelected={name === props.value}
              onPress={() => props.onChange(name)}
            />
          ))}
        </ScrollRow>
      )}
    </>
  );
}
