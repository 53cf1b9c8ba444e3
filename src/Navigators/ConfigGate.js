import {useTranslation} from 'react-i18next';
import {ResourceView} from '../Components/Common/ResourceView';
import {Screen} from '../Components/Common/Screen';
import {useAppConfig} from '../Hooks/useAppConfig';
import {useResource} from '../Hooks/useResource';
import {systemApi} from '../Services/Api/systemApi';

function ConfigLoader({onBack}) {
  const {t} = useTranslation();
  const config = useResource(systemApi.endpoints.getConfig);
  return (
    <Screen title={t('common.appName')} onBack={onBack}>
      <ResourceView resource={config}>{() => null}</ResourceView>
    </Screen>
  );
}

/** Shows a loading or error state instead of a screen until the server's config is known. */
export function ConfigGate({onBack, children}) {
  return useAppConfig() ? children : <ConfigLoader onBack={onBack} />;
}
