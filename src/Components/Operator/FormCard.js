import {AppText} from '../Common/AppText';
import {Card} from '../Common/Card';
import {Column} from '../Common/Layout';

/** A card of related fields, under a title and an optional `hint`. */
export function FormCard({title, hint, children}) {
  return (
    <Card>
      <Column>
        <AppText role="heading" variant="subheading">
          {title}
        </AppText>
        {Boolean(hint) && (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        )}
      </Column>
      {children}
    </Card>
  );
}
