/** The icon and tone of each result of `getSeaState`. */
export const SEA_STATE_STYLES = {
  none: {icon: 'waves', tone: 'primary'},
  uncertain: {icon: 'help-circle-outline', tone: 'neutral'},
  caution: {icon: 'alert', tone: 'warning'},
  danger: {icon: 'alert-octagon', tone: 'danger'},
};
