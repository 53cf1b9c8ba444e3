import {
  buildPassenger,
  buildPlaceInput,
  buildShuttleFareInput,
  buildTourInput,
} from '../support/factories.js';
import {VALID_SIGNATURE} from '../support/FakePaymentGateway.js';
import {
  buildScheduleInput,
  buildVoyageInput,
} from '../support/voyageRequests.js';

const phone = '+6281255500142';
const date = '2027-01-12';
const range = {from: date, to: date};
const times = {
  departAt: '2027-01-13T02:00:00Z',
  arriveAt: '2027-01-13T05:00:00Z',
};
const disruption = {statusReason: 'other', statusNote: 'Port closed'};
const page = {limit: 10};
const bankAccount = {
  bankName: 'Contoh',
  accountNumber: '1234567890',
  accountHolder: 'Sutinah',
};
const recurrence = {weekdays: [3], untilDate: '2027-01-20'};
const photoIds = [':photo'];

/**
 * A valid request for each operation in `openapi.yaml`, grouped by who may call it.
 * `id` and `params` fill the path. A value such as `:voyage` is an ID from `insertFixtures`.
 */
export const OPERATION_SAMPLES = {
  anyone: {
    getHealth: {},
    getConfig: {},
    searchDepartures: {query: {mode: 'ferry', direction: 'to_island', date}},
    receivePaymentNotification: {
      body: {
        order_id: ':pendingPayment',
        status_code: '200',
        gross_amount: '305000.00',
        signature_key: VALID_SIGNATURE,
      },
    },
    getPaymentReturnPage: {},
    requestSignInCode: {body: {phone, language: 'en'}},
    verifySignInCode: {body: {phone: ':phone', code: ':signInCode'}},
    // The test server does not start its event hub, so the stream ends at once.
    streamEvents: {},
    listTours: {},
    getTourAvailability: {id: ':tour', query: {date}},
    listPlaces: {query: {kind: 'hotel'}},
    listShuttleFares: {},
    getListingPhoto: {id: ':photo', params: {variant: 'full'}},
    getWeather: {query: {area: 'M.21'}},
    getPrivacyPage: {},
    getDeletionPage: {},
    submitDeletionForm: {body: {phone}, bodyType: 'form'},
  },
  traveller: {
    createBooking: {
      body: {
        type: 'ferry',
        departureId: ':departure',
        passengers: [buildPassenger()],
        expectedTotalIdr: 155_000,
      },
    },
    listBookings: {query: {segment: 'past', ...page}},
    signOut: {},
    getProfile: {},
    updateProfile: {body: {name: 'Sutinah', pushToken: 'installation-1'}},
    uploadProfilePhoto: {fileField: 'photo'},
    deleteProfilePhoto: {},
    requestDeletion: {},
    listSavedPassengers: {},
    savePassenger: {body: buildPassenger()},
    listNotifications: {query: page},
    markNotificationsRead: {body: {until: times.departAt}},
  },
  owner: {
    getBooking: {id: ':unpaidBooking'},
    cancelUnpaidBooking: {id: ':unpaidBooking'},
    listRebookingOptions: {id: ':cancelledBooking', query: page},
    rebookBooking: {id: ':cancelledBooking', body: {departureId: ':departure'}},
    createPayment: {body: {bookingId: ':unpaidBooking', method: 'card'}},
    getPayment: {id: ':pendingPayment'},
    uploadReceipt: {id: ':pendingPayment', fileField: 'receipt'},
    requestRefund: {id: ':unclaimedRefund', body: {bankAccount}},
    getTicket: {id: ':ticket'},
    updateSavedPassenger: {id: ':savedPassenger', body: buildPassenger()},
    deleteSavedPassenger: {id: ':savedPassenger'},
  },
  operator: {
    createSchedule: {body: buildScheduleInput({recurrence})},
    previewSchedule: {body: buildScheduleInput({recurrence})},
    cancelVoyage: {id: ':departure', body: disruption},
    listVoyages: {query: {date}},
    getVoyage: {id: ':voyage'},
    updateVoyage: {id: ':voyage', body: buildVoyageInput()},
    deleteVoyage: {id: ':voyage'},
    delayVoyage: {id: ':voyage', body: {...disruption, ...times}},
    resumeVoyage: {id: ':delayedVoyage', body: times},
    getManifest: {id: ':voyage'},
    createManifestExport: {id: ':voyage'},
    reviewReceipt: {
      id: ':paymentUnderReview',
      body: {decision: 'reject', reason: 'Kurang', receivedIdr: 1_000},
    },
    completeRefund: {id: ':requestedRefund', body: {bankReference: 'TRX-1'}},
    checkInTicket: {body: {code: ':ticketCode', scanId: 'scan-1'}},
    createTour: {body: buildTourInput({photoIds})},
    updateTour: {id: ':tour', body: buildTourInput()},
    createPlace: {body: buildPlaceInput({photoIds, priceHint: 'Rp10.000'})},
    updatePlace: {id: ':place', body: buildPlaceInput()},
    createShuttleFare: {body: buildShuttleFareInput()},
    updateShuttleFare: {id: ':shuttleFare', body: buildShuttleFareInput()},
    uploadListingPhoto: {fileField: 'photo'},
    getOperatorSummary: {},
    listAllListings: {},
    listReceiptReviews: {query: page},
    listOpenRefunds: {query: {status: 'unclaimed', ...page}},
    listReversals: {query: page},
    listPickups: {query: {date, ...page}},
    searchBookings: {query: {query: 'Siti'}},
    getAnyBooking: {id: ':unpaidBooking'},
    cancelBookingAsOperator: {id: ':unpaidBooking', body: {reason: 'Sakit'}},
    recordLateTransfer: {
      id: ':cancelledBooking',
      body: {receivedIdr: 305_000, bankReference: 'TRX-1'},
    },
    getSalesReport: {query: range},
    createSalesExport: {body: range},
  },
  signedUrl: {
    getPrivateImage: {
      params: {directory: 'avatars', fileName: ':avatarFileName'},
    },
    downloadManifest: {id: ':voyage', params: {language: 'id'}},
    downloadSalesReport: {params: {language: 'id', ...range}},
  },
};
