/** The icon and tone of each departure status, and of a departure whose sales have closed. */
export const DEPARTURE_STATUS_STYLES = {
  scheduled: {icon: 'check-circle', tone: 'success'},
  delayed: {icon: 'clock-alert-outline', tone: 'warning'},
  cancelled: {icon: 'close-circle', tone: 'danger'},
  departed: {icon: 'flag-outline', tone: 'neutral'},
  sales_closed: {icon: 'lock-outline', tone: 'neutral'},
};
