import {Component} from 'react';
import {Screen} from '../Components/Common/Screen';
import {StateMessage} from '../Components/Common/StateMessage';
import {i18n} from '../Localization/i18n';

/** Confines a render error to its screen, so that the tickets stay reachable. */
export class ScreenErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen title={i18n.t('common.appName')} onBack={this.props.onBack}>
        <StateMessage
          illustration="error"
          title={i18n.t('common.errorTitle')}
          message={i18n.t('errors.internal_error')}
          actionTitle={i18n.t('common.retry')}
          onAction={() => this.setState({hasError: false})}
        />
      </Screen>
    );
  }
}
