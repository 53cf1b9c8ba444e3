openapi: 3.0.3

info:
  title: Layar Bawean API
  version: 1.0.0
  description: >
    Amounts are whole rupiah. Dates are in WIB (UTC+7); responses give timestamps in UTC.


    An error is `application/problem+json`. Besides the codes that an operation lists, any call can
    return

    `invalid_request`, `payload_too_large`, `unsupported_media_type`, `service_unavailable` or
    `internal_error`.


    The server enforces the `security` of each operation from this file.

servers:
  - url: /

paths:
  /health:
    get:
      operationId: getHealth
      tags: [System]
      summary: Check that the database answers
      security: []
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [status]
                properties:
                  status: {type: string, enum: [ok]}
        default: {$ref: '#/components/responses/Problem'}

  /config:
    get:
      operationId: getConfig
      tags: [System]
      summary: Get the fee, lead times and limits
      security: []
      responses:
        '200': {$ref: '#/components/responses/Config'}
        default: {$ref: '#/components/responses/Problem'}

  /departures:
    get:
      operationId: searchDepartures
      tags: [Departures]
      summary: Search the departures of one WIB date
      security: []
      parameters:
        - name: mode
          in: query
          required: true
          schema: {$ref: '#/components/schemas/Mode'}
        - name: direction
          in: query
          required: true
          schema: {$ref: '#/components/schemas/Direction'}
        - {$ref: '#/components/parameters/Date'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextDate]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/Departure'}
                  nextDate:
                    type: string
                    format: date
                    nullable: true
                    description: When nothing on `date` can be booked, the next date that has a bookable seat.
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createSchedule
      tags: [Departures]
      summary: Create a voyage, once or recurring
      description:
        'Occurrences that exist already are skipped. Problem codes: `arrival_before_departure`,
        `departure_in_past`, `duplicate_class`, `invalid_recurrence`, `duplicate_voyage`.'
      security:
        - operatorToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ScheduleInput'}
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/Departure'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '403': {$ref: '#/components/responses/Forbidden'}
        default: {$ref: '#/components/responses/Problem'}

  /departures/preview:
    post:
      operationId: previewSchedule
      tags: [Departures]
      summary: List the voyages that a schedule would create
      security:
        - operatorToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ScheduleInput'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items]
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      additionalProperties: false
                      required: [departAt, arriveAt, isDuplicate]
                      properties:
                        departAt: {$ref: '#/components/schemas/Timestamp'}
                        arriveAt: {$ref: '#/components/schemas/Timestamp'}
                        isDuplicate: {type: boolean}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '403': {$ref: '#/components/responses/Forbidden'}
        default: {$ref: '#/components/responses/Problem'}

  /departures/{id}/cancellation:
    post:
      operationId: cancelVoyage
      tags: [Departures]
      summary: Cancel the departure's voyage and its bookings
      description: 'Repeating it changes nothing. Problem codes: `voyage_not_editable`.'
      security:
        - operatorToken: []
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [statusReason]
              properties:
                statusReason: {$ref: '#/components/schemas/StatusReason'}
                statusNote: {type: string, maxLength: 200}
      responses:
        '200': {$ref: '#/components/responses/Voyage'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '403': {$ref: '#/components/responses/Forbidden'}
        '404': {$ref: '#/components/responses/NotFound'}
        default: {$ref: '#/components/responses/Problem'}

  /voyages:
    get:
      operationId: listVoyages
      tags: [Departures]
      summary: List the voyages of one WIB date
      description: Today's list includes earlier voyages that wait for a new time.
      security:
        - operatorToken: []
      parameters:
        - {$ref: '#/components/parameters/Date'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/Voyage'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '403': {$ref: '#/components/responses/Forbidden'}
        default: {$ref: '#/components/responses/Problem'}

  /voyages/{id}:
    get:
      operationId: getVoyage
      tags: [Departures]
      summary: Get a voyage with its sales figures
      security:
        - operatorToken: []
      parameters:
        - {$ref: '#/components/parameters/Id'}
      responses:
        '200': {$ref: '#/components/responses/Voyage'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '403': {$ref: '#/components/responses/Forbidden'}
        '404': {$ref: '#/components/responses/NotFound'}
        default: {$ref: '#/components/responses/Problem'}
    put:
      operationId: updateVoyage
      tags: [Departures]
      summary: Edit a voyage and its classes
      description:
        'Problem codes: `voyage_not_editable`, `arrival_before_departure`, `departure_in_past`,
        `duplicate_class`, `duplicate_voyage`, `capacity_below_seats_sold`, `class_has_bookings`.'
      security:
        - operatorToken: []
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/VoyageInput'}
      responses:
        '200': {$ref: '#/components/responses/Voyage'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '403': {$ref: '#/components/responses/Forbidden'}
        '404': {$ref: '#/components/responses/NotFound'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: deleteVoyage
      tags: [Departures]
      summary: Delete a voyage that has no bookings
      description: 'Problem codes: `voyage_has_bookings`.'
      security:
        - operatorToken: []
      parameters:
        - {$ref: '#/components/parameters/Id'}
      responses:
        '204':
          description: Success.
        '401': {$ref: '#/components/responses/Unauthorized'}
        '403': {$ref: '#/components/responses/Forbidden'}
        '404': {$ref: '#/components/responses/NotFound'}
        default: {$ref: '#/components/responses/Problem'}

  /voyages/{id}/delay:
    post:
      operationId: delayVoyage
      tags: [Departures]
      summary: Delay a voyage
      description:
        'Without `departAt` the new time is unknown. Without `arriveAt` the duration is kept.
        Problem codes: `voyage_not_editable`, `arrival_before_departure`, `departure_in_past`.'
      security:
        - operatorToken: []
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [statusReason]
              properties:
                statusReason: {$ref: '#/components/schemas/StatusReason'}
                statusNote: {type: string, maxLength: 200}
                departAt: {$ref: '#/components/schemas/Timestamp'}
                arriveAt: {$ref: '#/components/schemas/Timestamp'}
      responses:
        '200': {$ref: '#/components/responses/Voyage'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '403': {$ref: '#/components/responses/Forbidden'}
        '404': {$ref: '#/components/responses/NotFound'}
        default: {$ref: '#/components/responses/Problem'}

  /voyages/{id}/resumption:
    post:
      operationId: resumeVoyage
      tags: [Departures]
      summary: Return a delayed voyage to scheduled
      description: 'Problem codes: `voyage_not_editable`, `arrival_before_departure`, `departure_in_past`.'
      security:
        - operatorToken: []
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                departAt: {$ref: '#/components/schemas/Timestamp'}
                arriveAt: {$ref: '#/components/schemas/Timestamp'}
      responses:
        '200': {$ref: '#/components/responses/Voyage'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '403': {$ref: '#/components/responses/Forbidden'}
        '404': {$ref: '#/components/responses/NotFound'}
        default: {$ref: '#/components/responses/Problem'}

  /voyages/{id}/manifest:
    get:
      operationId: getManifest
      tags: [Departures]
      summary: List a voyage's passengers
      security:
        - operatorToken: []
      parameters:
        - {$ref: '#/components/parameters/Id'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/ManifestEntry'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '403': {$ref: '#/components/responses/Forbidden'}
        '404': {$ref: '#/components/responses/NotFound'}
        default: {$ref: '#/components/responses/Problem'}

  /voyages/{id}/manifest-export:
    post:
      operationId: createManifestExport
      tags: [Departures]
      summary: Get a download link for the manifest
      security:
        - operatorToken: []
      parameters:
        - {$ref: '#/components/parameters/Id'}
      responses:
        '200': {$ref: '#/components/responses/Download'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '403': {$ref: '#/components/responses/Forbidden'}
        '404': {$ref: '#/components/responses/NotFound'}
        default: {$ref: '#/components/responses/Problem'}

  /bookings:
    post:
      operationId: createBooking
      tags: [Bookings]
      summary: Reserve seats and create a booking
      description:
        'Problem codes: `insufficient_seats`, `price_changed`, `sales_closed`, `not_bookable`,
        `tour_too_soon`, `pickup_too_soon`, `vehicle_too_small`, `unpaid_seat_limit`, `idempotency_key_reused`,
        `invalid_id_number`, `invalid_phone`, `duplicate_id_number`, `contact_phone_required`,
        `profile_name_required`.'
      security:
        - sessionToken: []
      parameters:
        - name: Idempotency-Key
          in: header
          required: true
          description: One per checkout. The same key and body return the same booking.
          schema: {type: string, minLength: 1, maxLength: 100}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/BookingInput'}
      responses:
        '201': {$ref: '#/components/responses/Booking'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        default: {$ref: '#/components/responses/Problem'}
    get:
      operationId: listBookings
      tags: [Bookings]
      summary: List the caller's bookings
      security:
        - sessionToken: []
      parameters:
        - name: segment
          in: query
          description: '`upcoming` is sorted soonest first; any other list latest first.'
          schema: {type: string, enum: [upcoming, past]}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/Booking'}
                  nextCursor: {type: string, nullable: true}
        '401': {$ref: '#/components/responses/Unauthorized'}
        default: {$ref: '#/components/responses/Problem'}

  /bookings/{id}:
    get:
      operationId: getBooking
      tags: [Bookings]
      summary: Get a booking
      security:
        - sessionToken: []
      parameters:
        - {$ref: '#/components/parameters/Id'}
      responses:
        '200': {$ref: '#/components/responses/Booking'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '404': {$ref: '#/components/responses/NotFound'}
        default: {$ref: '#/components/responses/Problem'}

  /bookings/{id}/cancellation:
    post:
      operationId: cancelUnpaidBooking
      tags: [Bookings]
      summary: Cancel a booking that awaits payment
      description: 'Problem codes: `booking_not_cancellable`.'
      security:
        - sessionToken: []
      parameters:
        - {$ref: '#/components/parameters/Id'}
      responses:
        '200': {$ref: '#/components/responses/Booking'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '404': {$ref: '#/components/responses/NotFound'}
        default: {$ref: '#/components/responses/Problem'}

  /bookings/{id}/rebooking-options:
    get:
      operationId: listRebookingOptions
      tags: [Bookings]
      summary: List the next departures that a cancelled booking can move to
      description: 'Problem codes: `rebooking_unavailable`.'
      security:
        - sessionToken: []
      parameters:
        - {$ref: '#/components/parameters/Id'}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/Departure'}
                  nextCursor: {type: string, nullable: true}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '404': {$ref: '#/components/responses/NotFound'}
        default: {$ref: '#/components/responses/Problem'}

  /bookings/{id}/rebooking:
    post:
      operationId: rebookBooking
      tags: [Bookings]
      summary: Move a booking from a cancelled voyage to another departure
      description:
        'Problem codes: `rebooking_unavailable`, `departure_not_eligible`,
        `insufficient_seats`, `sales_closed`, `not_bookable`.'
      security:
        - sessionToken: []
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [departureId]
              properties:
                departureId: {$ref: '#/components/schemas/Id'}
      responses:
        '200': {$ref: '#/components/responses/Booking'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '404': {$ref: '#/components/responses/NotFound'}
        default: {$ref: '#/components/responses/Problem'}

  /payments:
    post:
      operationId: createPayment
      tags: [Payments]
      summary: Start a payment attempt
      description:
        'A pending attempt with the same method is returned again. Problem codes:
        `booking_expired`, `booking_not_payable`, `payment_provider_unavailable`.'
      security:
        - sessionToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [bookingId, method]
              properties:
                bookingId: {$ref: '#/components/schemas/Id'}
                method: {$ref: '#/components/schemas/PaymentMethod'}
      responses:
        '201': {$ref: '#/components/responses/Payment'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        default: {$ref: '#/components/responses/Problem'}

  /payments/callback:
    post:
      operationId: receivePaymentNotification
      tags: [Payments]
      summary: Receive a Midtrans notification
      description: 'Problem codes: `invalid_signature`, `payment_provider_unavailable`.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [order_id, status_code, gross_amount, signature_key]
              properties:
                order_id: {type: string, maxLength: 100}
                status_code: {type: string, maxLength: 10}
                gross_amount: {type: string, maxLength: 30}
                signature_key: {type: string, maxLength: 200}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [status]
                properties:
                  status: {type: string, enum: [ok]}
        default: {$ref: '#/components/responses/Problem'}

  /payment-return:
    get:
      operationId: getPaymentReturnPage
      tags: [Payments]
      summary: Show the page that reopens the app after a card payment
      security: []
      responses:
        '200': {$ref: '#/components/responses/Page'}
        default: {$ref: '#/components/responses/Problem'}
      x-eov-allow-unknown-query-parameters: true

  /payments/{id}:
    get:
      operationId: getPayment
      tags: [Payments]
      summary: Get a payment
      description: An unpaid card attempt is first refreshed from the provider.
      security:
        - sessionToken: []
      parameters:
        - {$ref: '#/components/parameters/Id'}
      responses:
        '200': {$ref: '#/components/responses/Payment'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '404': {$ref: '#/components/responses/NotFound'}
        default: {$ref: '#/components/responses/Problem'}

  /payments/{id}/receipt:
    post:
      operationId: uploadReceipt
      tags: [Payments]
      summary: Upload a transfer receipt
      description:
        'Problem codes: `booking_expired`, `booking_not_payable`, `receipt_not_accepted`,
        `image_too_large`, `unsupported_image_format`, `image_unreadable`.'
      security:
        - sessionToken: []
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [receipt]
              properties:
                receipt:
                  type: string
                  format: binary
                  description: JPEG, PNG or WebP; at most 10 MB and 60 megapixels.
      responses:
        '200': {$ref: '#/components/responses/Payment'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '404': {$ref: '#/components/responses/NotFound'}
        default: {$ref: '#/components/responses/Problem'}

  /payments/{id}/review:
    post:
      operationId: reviewReceipt
      tags: [Payments]
      summary: Approve or reject a receipt
      description:
        '`receivedIdr` is the money that arrived: a rejection refunds all of it, an approval
        the excess. Problem codes: `already_reviewed`, `receipt_missing`, `reason_required`,
        `received_amount_too_low`.'
      security:
        - operatorToken: []
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [decision]
              properties:
                decision: {type: string, enum: [approve, reject]}
                reason: {type: string, maxLength: 200}
                receivedIdr: {$ref: '#/components/schemas/AmountIdr'}
      responses:
        '200': {$ref: '#/components/responses/Payment'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '403': {$ref: '#/components/responses/Forbidden'}
        '404': {$ref: '#/components/responses/NotFound'}
        default: {$ref: '#/components/responses/Problem'}

  /refunds/{id}/request:
    post:
      operationId: requestRefund
      tags: [Refunds]
      summary: Claim a refund, as its owner or as an operator
      description:
        'A transfer refund needs `bankAccount`. Only an operator can replace an account that
        was already given. Problem codes: `bank_account_required`, `invalid_account_number`,
        `bank_account_locked`, `refund_closed`.'
      security:
        - sessionToken: []
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                bankAccount: {$ref: '#/components/schemas/BankAccount'}
      responses:
        '200': {$ref: '#/components/responses/Refund'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '404': {$ref: '#/components/responses/NotFound'}
        default: {$ref: '#/components/responses/Problem'}

  /refunds/{id}/completion:
    post:
      operationId: completeRefund
      tags: [Refunds]
      summary: Mark a refund as sent
      description: 'Problem codes: `refund_closed`, `refund_not_sendable`.'
      security:
        - operatorToken: []
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [bankReference]
              properties:
                bankReference: {type: string, minLength: 1, maxLength: 100}
      responses:
        '200': {$ref: '#/components/responses/Refund'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '403': {$ref: '#/components/responses/Forbidden'}
        '404': {$ref: '#/components/responses/NotFound'}
        default: {$ref: '#/components/responses/Problem'}

  /tickets/{id}:
    get:
      operationId: getTicket
      tags: [Tickets]
      summary: Get a ticket with its booking
      security:
        - sessionToken: []
      parameters:
        - {$ref: '#/components/parameters/Id'}
      responses:
        '200': {$ref: '#/components/responses/Ticket'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '404': {$ref: '#/components/responses/NotFound'}
        default: {$ref: '#/components/responses/Problem'}

  /checkin:
    post:
      operationId: checkInTicket
      tags: [Tickets]
      summary: Check a ticket in
      description:
        'When the ticket exists, a problem carries it in `params.ticket`. Problem codes:
        `ticket_not_found`, `booking_cancelled`, `already_checked_in`, `not_valid_today`,
        `voyage_mismatch`.'
      security:
        - operatorToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [code, scanId]
              properties:
                code: {type: string, minLength: 1, maxLength: 200}
                scanId:
                  type: string
                  minLength: 1
                  maxLength: 100
                  description: Generated by the client. Repeating it returns the first result.
                voyageId: {$ref: '#/components/schemas/Id'}
      responses:
        '200': {$ref: '#/components/responses/Ticket'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '403': {$ref: '#/components/responses/Forbidden'}
        default: {$ref: '#/components/responses/Problem'}

  /auth/request-code:
    post:
      operationId: requestSignInCode
      tags: [Account]
      summary: Send a sign-in code by SMS
      description: 'Problem codes: `invalid_phone`, `rate_limited`, `sms_unavailable`.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [phone]
              properties:
                phone: {type: string, maxLength: 40}
                language: {$ref: '#/components/schemas/Language'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [phone, resendAfterSeconds]
                properties:
                  phone: {type: string, description: E.164.}
                  resendAfterSeconds: {type: integer}
        default: {$ref: '#/components/responses/Problem'}

  /auth/verify:
    post:
      operationId: verifySignInCode
      tags: [Account]
      summary: Exchange a sign-in code for a session token
      description: 'Problem codes: `invalid_phone`, `invalid_code`, `code_expired`, `too_many_attempts`.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [phone, code]
              properties:
                phone: {type: string, maxLength: 40}
                code: {type: string, maxLength: 20}
                language:
                  description: The language of a new profile.
                  allOf:
                    - {$ref: '#/components/schemas/Language'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [token, profile]
                properties:
                  token: {type: string}
                  profile: {$ref: '#/components/schemas/Profile'}
        default: {$ref: '#/components/responses/Problem'}

  /auth/sign-out:
    post:
      operationId: signOut
      tags: [Account]
      summary: Revoke the session
      security:
        - sessionToken: []
      responses:
        '204':
          description: Success.
        '401': {$ref: '#/components/responses/Unauthorized'}
        default: {$ref: '#/components/responses/Problem'}

  /me:
    get:
      operationId: getProfile
      tags: [Account]
      summary: Get the caller's profile
      security:
        - sessionToken: []
      responses:
        '200': {$ref: '#/components/responses/Profile'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        default: {$ref: '#/components/responses/Problem'}
    patch:
      operationId: updateProfile
      tags: [Account]
      summary: Edit the caller's profile
      security:
        - sessionToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                name: {type: string, minLength: 1, maxLength: 100}
                language: {$ref: '#/components/schemas/Language'}
                notificationsEnabled: {type: boolean}
                pushToken:
                  type: string
                  minLength: 1
                  maxLength: 200
                  description: The app's installation ID.
      responses:
        '200': {$ref: '#/components/responses/Profile'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        default: {$ref: '#/components/responses/Problem'}

  /me/photo:
    post:
      operationId: uploadProfilePhoto
      tags: [Account]
      summary: Replace the profile photo
      description: 'Problem codes: `image_too_large`, `unsupported_image_format`, `image_unreadable`.'
      security:
        - sessionToken: []
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [photo]
              properties:
                photo:
                  type: string
                  format: binary
                  description: JPEG, PNG or WebP; at most 10 MB and 60 megapixels.
      responses:
        '200': {$ref: '#/components/responses/Profile'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: deleteProfilePhoto
      tags: [Account]
      summary: Remove the profile photo
      security:
        - sessionToken: []
      responses:
        '200': {$ref: '#/components/responses/Profile'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        default: {$ref: '#/components/responses/Problem'}

  /me/deletion:
    post:
      operationId: requestDeletion
      tags: [Account]
      summary: Hide the profile and schedule its erasure
      security:
        - sessionToken: []
      responses:
        '204':
          description: Success.
        '401': {$ref: '#/components/responses/Unauthorized'}
        default: {$ref: '#/components/responses/Problem'}

  /me/passengers:
    get:
      operationId: listSavedPassengers
      tags: [Account]
      summary: List saved passengers
      security:
        - sessionToken: []
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/SavedPassenger'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: savePassenger
      tags: [Account]
      summary: Save a passenger
      description:
        'Replaces a saved passenger who has the same ID number. Problem codes:
        `invalid_id_number`, `invalid_phone`, `saved_passenger_limit`.'
      security:
        - sessionToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PassengerInput'}
      responses:
        '201': {$ref: '#/components/responses/SavedPassenger'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        default: {$ref: '#/components/responses/Problem'}

  /me/passengers/{id}:
    put:
      operationId: updateSavedPassenger
      tags: [Account]
      summary: Edit a saved passenger
      description: 'Problem codes: `invalid_id_number`, `invalid_phone`, `duplicate_id_number`.'
      security:
        - sessionToken: []
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PassengerInput'}
      responses:
        '200': {$ref: '#/components/responses/SavedPassenger'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '404': {$ref: '#/components/responses/NotFound'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: deleteSavedPassenger
      tags: [Account]
      summary: Remove a saved passenger
      security:
        - sessionToken: []
      parameters:
        - {$ref: '#/components/parameters/Id'}
      responses:
        '204':
          description: Success.
        '401': {$ref: '#/components/responses/Unauthorized'}
        '404': {$ref: '#/components/responses/NotFound'}
        default: {$ref: '#/components/responses/Problem'}

  /notifications:
    get:
      operationId: listNotifications
      tags: [Notifications]
      summary: List notifications, newest first
      security:
        - sessionToken: []
      parameters:
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor, unreadCount]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/Notification'}
                  nextCursor: {type: string, nullable: true}
                  unreadCount: {type: integer, description: Counted up to 100.}
        '401': {$ref: '#/components/responses/Unauthorized'}
        default: {$ref: '#/components/responses/Problem'}

  /notifications/read:
    post:
      operationId: markNotificationsRead
      tags: [Notifications]
      summary: Mark notifications as read
      security:
        - sessionToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [until]
              properties:
                until:
                  description: The `createdAt` of the newest notification that was shown.
                  allOf:
                    - {$ref: '#/components/schemas/Timestamp'}
      responses:
        '204':
          description: Success.
        '401': {$ref: '#/components/responses/Unauthorized'}
        default: {$ref: '#/components/responses/Problem'}

  /events:
    get:
      operationId: streamEvents
      tags: [Notifications]
      summary: Stream changes as server-sent events
      description:
        'A `departure` event carries a Departure and a `departure_deleted` event its `id`, to everyone. A `heartbeat` event opens the stream and repeats every 25 s. A `notification` event carries a
        Notification, to its owner. Nothing is replayed, and the server ends a stream after 10
        minutes: reconnect, then refetch.'
      security:
        - {}
        - sessionToken: []
      responses:
        '200':
          description: An event stream.
          content:
            text/event-stream:
              schema: {type: string}
        '401': {$ref: '#/components/responses/Unauthorized'}
        default: {$ref: '#/components/responses/Problem'}

  /tours:
    get:
      operationId: listTours
      tags: [Listings]
      summary: List active tours
      security: []
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/Tour'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createTour
      tags: [Listings]
      summary: Create a tour
      security:
        - operatorToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TourInput'}
      responses:
        '201': {$ref: '#/components/responses/Tour'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '403': {$ref: '#/components/responses/Forbidden'}
        default: {$ref: '#/components/responses/Problem'}

  /tours/{id}:
    put:
      operationId: updateTour
      tags: [Listings]
      summary: Edit or hide a tour
      description: 'Problem codes: `capacity_below_seats_sold`.'
      security:
        - operatorToken: []
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TourInput'}
      responses:
        '200': {$ref: '#/components/responses/Tour'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '403': {$ref: '#/components/responses/Forbidden'}
        '404': {$ref: '#/components/responses/NotFound'}
        default: {$ref: '#/components/responses/Problem'}

  /tours/{id}/availability:
    get:
      operationId: getTourAvailability
      tags: [Listings]
      summary: Get a tour's remaining capacity on one date
      security: []
      parameters:
        - {$ref: '#/components/parameters/Id'}
        - {$ref: '#/components/parameters/Date'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [date, seatsLeft]
                properties:
                  date: {$ref: '#/components/schemas/Date'}
                  seatsLeft: {type: integer}
        '404': {$ref: '#/components/responses/NotFound'}
        default: {$ref: '#/components/responses/Problem'}

  /places:
    get:
      operationId: listPlaces
      tags: [Listings]
      summary: List active places
      security: []
      parameters:
        - name: kind
          in: query
          schema: {$ref: '#/components/schemas/PlaceKind'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/Place'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createPlace
      tags: [Listings]
      summary: Create a place
      security:
        - operatorToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PlaceInput'}
      responses:
        '201': {$ref: '#/components/responses/Place'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '403': {$ref: '#/components/responses/Forbidden'}
        default: {$ref: '#/components/responses/Problem'}

  /places/{id}:
    put:
      operationId: updatePlace
      tags: [Listings]
      summary: Edit or hide a place
      security:
        - operatorToken: []
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PlaceInput'}
      responses:
        '200': {$ref: '#/components/responses/Place'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '403': {$ref: '#/components/responses/Forbidden'}
        '404': {$ref: '#/components/responses/NotFound'}
        default: {$ref: '#/components/responses/Problem'}

  /shuttle-fares:
    get:
      operationId: listShuttleFares
      tags: [Listings]
      summary: List active shuttle fares
      security: []
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/ShuttleFare'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createShuttleFare
      tags: [Listings]
      summary: Create a shuttle fare
      description: 'Problem codes: `duplicate_shuttle_fare`.'
      security:
        - operatorToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ShuttleFareInput'}
      responses:
        '201': {$ref: '#/components/responses/ShuttleFare'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '403': {$ref: '#/components/responses/Forbidden'}
        default: {$ref: '#/components/responses/Problem'}

  /shuttle-fares/{id}:
    put:
      operationId: updateShuttleFare
      tags: [Listings]
      summary: Edit or hide a shuttle fare
      description: 'Problem codes: `duplicate_shuttle_fare`.'
      security:
        - operatorToken: []
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ShuttleFareInput'}
      responses:
        '200': {$ref: '#/components/responses/ShuttleFare'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '403': {$ref: '#/components/responses/Forbidden'}
        '404': {$ref: '#/components/responses/NotFound'}
        default: {$ref: '#/components/responses/Problem'}

  /photos:
    post:
      operationId: uploadListingPhoto
      tags: [Listings]
      summary: Upload a photo for a listing
      description: 'Problem codes: `image_too_large`, `unsupported_image_format`, `image_unreadable`.'
      security:
        - operatorToken: []
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [photo]
              properties:
                photo:
                  type: string
                  format: binary
                  description: JPEG, PNG or WebP; at most 10 MB and 60 megapixels.
      responses:
        '201': {$ref: '#/components/responses/Photo'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '403': {$ref: '#/components/responses/Forbidden'}
        default: {$ref: '#/components/responses/Problem'}

  /photos/{id}/{variant}:
    get:
      operationId: getListingPhoto
      tags: [Listings]
      summary: Get a listing photo; the response is immutable
      security: []
      parameters:
        - {$ref: '#/components/parameters/Id'}
        - name: variant
          in: path
          required: true
          schema: {type: string, enum: [full, thumbnail]}
      responses:
        '200': {$ref: '#/components/responses/Image'}
        '404': {$ref: '#/components/responses/NotFound'}
        default: {$ref: '#/components/responses/Problem'}

  /weather:
    get:
      operationId: getWeather
      tags: [Weather]
      summary: List six-hour forecast periods from the start of today
      security: []
      parameters:
        - name: area
          in: query
          description: Defaults to `crossing`, the worst of the four areas between Gresik and Bawean.
          schema: {$ref: '#/components/schemas/WeatherArea'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, fetchedAt, isStale, isIncomplete]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/WeatherForecast'}
                  fetchedAt:
                    description: The oldest `fetchedAt` of the unexpired periods.
                    allOf:
                      - {$ref: '#/components/schemas/NullableTimestamp'}
                  isStale: {type: boolean}
                  isIncomplete:
                    type: boolean
                    description: No period is left, or an area of the crossing lacks one.
        default: {$ref: '#/components/responses/Problem'}

  /operator/summary:
    get:
      operationId: getOperatorSummary
      tags: [Operator]
      summary: Get today's voyages and the work that waits
      security:
        - operatorToken: []
      responses:
        '200': {$ref: '#/components/responses/OperatorSummary'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '403': {$ref: '#/components/responses/Forbidden'}
        default: {$ref: '#/components/responses/Problem'}

  /operator/listings:
    get:
      operationId: listAllListings
      tags: [Operator]
      summary: List every listing, hidden ones included
      security:
        - operatorToken: []
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [tours, places, shuttleFares]
                properties:
                  tours:
                    type: array
                    items: {$ref: '#/components/schemas/Tour'}
                  places:
                    type: array
                    items: {$ref: '#/components/schemas/Place'}
                  shuttleFares:
                    type: array
                    items: {$ref: '#/components/schemas/ShuttleFare'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '403': {$ref: '#/components/responses/Forbidden'}
        default: {$ref: '#/components/responses/Problem'}

  /operator/receipts:
    get:
      operationId: listReceiptReviews
      tags: [Operator]
      summary: List receipts under review, most urgent first
      security:
        - operatorToken: []
      parameters:
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor, totalCount]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/ReceiptReview'}
                  nextCursor: {type: string, nullable: true}
                  totalCount: {type: integer}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '403': {$ref: '#/components/responses/Forbidden'}
        default: {$ref: '#/components/responses/Problem'}

  /operator/refunds:
    get:
      operationId: listOpenRefunds
      tags: [Operator]
      summary: List open refunds, oldest first
      security:
        - operatorToken: []
      parameters:
        - name: status
          in: query
          description: '`requested` omits card refunds that the provider is processing.'
          schema:
            type: string
            enum: [requested, unclaimed]
            default: requested
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/RefundQueueItem'}
                  nextCursor: {type: string, nullable: true}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '403': {$ref: '#/components/responses/Forbidden'}
        default: {$ref: '#/components/responses/Problem'}

  /operator/reversals:
    get:
      operationId: listReversals
      tags: [Operator]
      summary: List chargebacks, newest first
      security:
        - operatorToken: []
      parameters:
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/Reversal'}
                  nextCursor: {type: string, nullable: true}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '403': {$ref: '#/components/responses/Forbidden'}
        default: {$ref: '#/components/responses/Problem'}

  /operator/pickups:
    get:
      operationId: listPickups
      tags: [Operator]
      summary: List the active tour and shuttle bookings of one date
      security:
        - operatorToken: []
      parameters:
        - {$ref: '#/components/parameters/Date'}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/Booking'}
                  nextCursor: {type: string, nullable: true}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '403': {$ref: '#/components/responses/Forbidden'}
        default: {$ref: '#/components/responses/Problem'}

  /operator/bookings:
    get:
      operationId: searchBookings
      tags: [Operator]
      summary: Find the 30 newest bookings that match a reference, name or phone
      security:
        - operatorToken: []
      parameters:
        - name: query
          in: query
          required: true
          schema: {type: string, minLength: 3, maxLength: 100}
          allowReserved: true
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/Booking'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '403': {$ref: '#/components/responses/Forbidden'}
        default: {$ref: '#/components/responses/Problem'}

  /operator/bookings/{id}:
    get:
      operationId: getAnyBooking
      tags: [Operator]
      summary: Get any traveller's booking
      security:
        - operatorToken: []
      parameters:
        - {$ref: '#/components/parameters/Id'}
      responses:
        '200': {$ref: '#/components/responses/Booking'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '403': {$ref: '#/components/responses/Forbidden'}
        '404': {$ref: '#/components/responses/NotFound'}
        default: {$ref: '#/components/responses/Problem'}

  /operator/bookings/{id}/cancellation:
    post:
      operationId: cancelBookingAsOperator
      tags: [Operator]
      summary: Cancel a booking, with a refund if it was paid
      description: 'Problem codes: `booking_not_cancellable`.'
      security:
        - operatorToken: []
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [reason]
              properties:
                reason: {type: string, minLength: 1, maxLength: 200}
      responses:
        '200': {$ref: '#/components/responses/Booking'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '403': {$ref: '#/components/responses/Forbidden'}
        '404': {$ref: '#/components/responses/NotFound'}
        default: {$ref: '#/components/responses/Problem'}

  /operator/bookings/{id}/transfers:
    post:
      operationId: recordLateTransfer
      tags: [Operator]
      summary: Record a transfer that arrived without a receipt
      description:
        'Repeating a `bankReference` for the booking records nothing more. Problem codes:
        `receipt_under_review`, `bank_reference_used` (recorded with another `receivedIdr`).'
      security:
        - operatorToken: []
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [receivedIdr, bankReference]
              properties:
                receivedIdr: {type: integer, minimum: 1, maximum: 10000000000}
                bankReference: {type: string, minLength: 1, maxLength: 100}
      responses:
        '200': {$ref: '#/components/responses/Booking'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '403': {$ref: '#/components/responses/Forbidden'}
        '404': {$ref: '#/components/responses/NotFound'}
        default: {$ref: '#/components/responses/Problem'}

  /reports/sales:
    get:
      operationId: getSalesReport
      tags: [Operator]
      summary: Get the sales report for at most 366 days
      description: 'Problem codes: `invalid_date_range`.'
      security:
        - operatorToken: []
      parameters:
        - {$ref: '#/components/parameters/From'}
        - {$ref: '#/components/parameters/To'}
      responses:
        '200': {$ref: '#/components/responses/SalesReport'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '403': {$ref: '#/components/responses/Forbidden'}
        default: {$ref: '#/components/responses/Problem'}

  /reports/sales-export:
    post:
      operationId: createSalesExport
      tags: [Operator]
      summary: Get a download link for the sales report
      description: 'Problem codes: `invalid_date_range`.'
      security:
        - operatorToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [from, to]
              properties:
                from: {$ref: '#/components/schemas/Date'}
                to: {$ref: '#/components/schemas/Date'}
      responses:
        '200': {$ref: '#/components/responses/Download'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '403': {$ref: '#/components/responses/Forbidden'}
        default: {$ref: '#/components/responses/Problem'}

  /files/{directory}/{fileName}:
    get:
      operationId: getPrivateImage
      tags: [Files]
      summary: Get a receipt or profile photo
      security:
        - urlSignature: []
      parameters:
        - name: directory
          in: path
          required: true
          schema: {type: string, enum: [receipts, avatars]}
        - name: fileName
          in: path
          required: true
          schema: {type: string, pattern: '^[0-9a-f-]{36}\.jpg$'}
        - {$ref: '#/components/parameters/Expires'}
      responses:
        '200': {$ref: '#/components/responses/Image'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        default: {$ref: '#/components/responses/Problem'}

  /exports/{language}/manifests/{id}:
    get:
      operationId: downloadManifest
      tags: [Files]
      summary: Download a manifest
      security:
        - urlSignature: []
      parameters:
        - {$ref: '#/components/parameters/Id'}
        - name: language
          in: path
          required: true
          schema: {$ref: '#/components/schemas/Language'}
        - {$ref: '#/components/parameters/Expires'}
      responses:
        '200': {$ref: '#/components/responses/Spreadsheet'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '404': {$ref: '#/components/responses/NotFound'}
        default: {$ref: '#/components/responses/Problem'}

  /exports/{language}/sales/{from}/{to}:
    get:
      operationId: downloadSalesReport
      tags: [Files]
      summary: Download a sales report
      security:
        - urlSignature: []
      parameters:
        - name: language
          in: path
          required: true
          schema: {$ref: '#/components/schemas/Language'}
        - name: from
          in: path
          required: true
          schema: {$ref: '#/components/schemas/Date'}
        - name: to
          in: path
          required: true
          schema: {$ref: '#/components/schemas/Date'}
        - {$ref: '#/components/parameters/Expires'}
      responses:
        '200': {$ref: '#/components/responses/Spreadsheet'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        default: {$ref: '#/components/responses/Problem'}

  /privacy:
    get:
      operationId: getPrivacyPage
      tags: [Pages]
      summary: Show the privacy policy
      security: []
      responses:
        '200': {$ref: '#/components/responses/Page'}
        default: {$ref: '#/components/responses/Problem'}
      x-eov-allow-unknown-query-parameters: true

  /account-deletion:
    get:
      operationId: getDeletionPage
      tags: [Pages]
      summary: Show the account deletion form
      security: []
      responses:
        '200': {$ref: '#/components/responses/Page'}
        default: {$ref: '#/components/responses/Problem'}
      x-eov-allow-unknown-query-parameters: true
    post:
      operationId: submitDeletionForm
      tags: [Pages]
      summary: Send a code, or with `code`, request deletion
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              additionalProperties: false
              required: [phone]
              properties:
                phone: {type: string, maxLength: 40}
                code: {type: string, maxLength: 20}
      responses:
        '200': {$ref: '#/components/responses/Page'}
        default:
          description: The page again with the cause, or a problem for a malformed request.
          content:
            text/html:
              schema: {type: string}
            application/problem+json:
              schema: {$ref: '#/components/schemas/Problem'}

components:
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
      description: The token from `POST /auth/verify`.
    operatorToken:
      type: http
      scheme: bearer
      description: The session token of a profile whose role is `operator`.
    urlSignature:
      type: apiKey
      in: query
      name: signature
      description: Part of a signed URL, which is valid for 10 to 20 minutes.

  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: {$ref: '#/components/schemas/Id'}
    Date:
      name: date
      in: query
      required: true
      schema: {$ref: '#/components/schemas/Date'}
    From:
      name: from
      in: query
      required: true
      schema: {$ref: '#/components/schemas/Date'}
    To:
      name: to
      in: query
      required: true
      schema: {$ref: '#/components/schemas/Date'}
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: {type: string, maxLength: 200}
    Limit:
      name: limit
      in: query
      schema: {type: integer, minimum: 1, maximum: 100, default: 20}
    Expires:
      name: expires
      in: query
      required: true
      description: Unix time at which the signature expires.
      schema: {type: integer, minimum: 0, maximum: 99999999999}

  responses:
    Problem:
      description: The request was refused or failed.
      content:
        application/problem+json:
          schema: {$ref: '#/components/schemas/Problem'}
    Unauthorized:
      description: '`unauthorized`: the token or signature is missing, invalid or expired.'
      content:
        application/problem+json:
          schema: {$ref: '#/components/schemas/Problem'}
    Forbidden:
      description: '`forbidden`: the profile is not an operator.'
      content:
        application/problem+json:
          schema: {$ref: '#/components/schemas/Problem'}
    NotFound:
      description: '`not_found`: the resource does not exist or belongs to another profile.'
      content:
        application/problem+json:
          schema: {$ref: '#/components/schemas/Problem'}
    Page:
      description: A bilingual web page.
      content:
        text/html:
          schema: {type: string}
    Image:
      description: A JPEG image.
      content:
        image/jpeg:
          schema: {type: string, format: binary}
    Spreadsheet:
      description: An XLSX file.
      content:
        application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
          schema: {type: string, format: binary}
    Config:
      description: The config.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Config'}
    Voyage:
      description: The voyage.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Voyage'}
    Download:
      description: The download.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Download'}
    Booking:
      description: The booking.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Booking'}
    Payment:
      description: The payment.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Payment'}
    Refund:
      description: The refund.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Refund'}
    Ticket:
      description: The ticket.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Ticket'}
    Profile:
      description: The profile.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Profile'}
    SavedPassenger:
      description: The saved passenger.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/SavedPassenger'}
    Tour:
      description: The tour.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Tour'}
    Place:
      description: The place.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Place'}
    ShuttleFare:
      description: The shuttle fare.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/ShuttleFare'}
    Photo:
      description: The photo.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Photo'}
    OperatorSummary:
      description: The operator summary.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/OperatorSummary'}
    SalesReport:
      description: The sales report.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/SalesReport'}

  schemas:
    Id: {type: string, format: uuid, maxLength: 36}

    NullableId: {type: string, format: uuid, nullable: true}

    Date:
      type: string
      format: date
      pattern: ^20\d\d-
      description: A calendar date in WIB (UTC+7).

    Timestamp:
      type: string
      format: date-time
      pattern: ^20\d\d-\d\d-\d\dT\d\d:\d\d:[0-5]\d(\.\d{1,9})?(Z|[+-](0\d|1[0-4]):\d\d)$

    NullableTimestamp: {type: string, format: date-time, nullable: true}

    PriceIdr: {type: integer, minimum: 1, maximum: 50000000}

    AmountIdr: {type: integer, minimum: 0, maximum: 10000000000}

    Language: {type: string, enum: [id, en]}

    Mode: {type: string, enum: [ferry, flight]}

    Direction: {type: string, enum: [to_island, to_mainland]}

    MainlandTerminal:
      type: string
      enum: [gresik, paciran, surabaya, sumenep]

    SeatClass: {type: string, enum: [economy, executive, vip]}

    DepartureStatus:
      type: string
      enum: [scheduled, delayed, cancelled, departed]

    StatusReason:
      type: string
      enum: [high_waves, bad_weather, technical, other]

    IdType: {type: string, enum: [nik, passport]}

    PlaceKind:
      type: string
      enum: [destination, culinary, hotel]

    Port: {type: string, enum: [island, mainland]}

    Vehicle: {type: string, enum: [motorbike, car, minibus]}

    BookingType:
      type: string
      enum: [ferry, flight, tour, shuttle]

    BookingStatus:
      type: string
      enum:
        [awaiting_payment, under_review, confirmed, cancelled, expired, used]

    BookingStatusReason:
      type: string
      enum:
        [
          created,
          receipt_uploaded,
          payment_received,
          receipt_rejected,
          payment_deadline,
          traveller_cancelled,
          operator_cancelled,
          voyage_cancelled,
          account_deleted,
          payment_reversed,
          trip_over,
          rebooked,
          checked_in,
        ]

    PaymentMethod: {type: string, enum: [card, transfer]}

    WeatherArea:
      type: string
      enum: [crossing, P.O.14, P.O.06, M.21, P.O.03, P.O.02, P.O.05]

    Problem:
      type: object
      additionalProperties: false
      required: [title, status, code, detail, params]
      properties:
        title: {type: string}
        status: {type: integer}
        code:
          type: string
          description: Stable identifier that the app translates.
        detail:
          type: string
          description: Technical description, in English.
        params:
          type: object
          additionalProperties: true
          description:
            Values for the translated message, such as `seatsLeft`, `totalIdr` or the invalid
            `field`.

    Config:
      type: object
      additionalProperties: false
      required:
        [
          bookingFeeIdr,
          paymentWindowMinutes,
          departureLeadTimeHours,
          shuttleLeadTimeHours,
          tourLeadTimeDays,
          reviewWindowHours,
          maxPassengerCount,
          maxUnpaidSeatCount,
          maxNameLength,
          nikLength,
          passportMinLength,
          passportMaxLength,
          maxImageBytes,
          maxListingPhotoCount,
          maxCapacity,
          maxPriceIdr,
          maxRecurrenceDays,
          cautionWaveHeightM,
          dangerWaveHeightM,
          staleForecastHours,
          supportPhone,
          privacyUrl,
        ]
      properties:
        bookingFeeIdr: {type: integer}
        paymentWindowMinutes: {type: integer}
        departureLeadTimeHours: {type: integer}
        shuttleLeadTimeHours: {type: integer}
        tourLeadTimeDays: {type: integer}
        reviewWindowHours: {type: integer}
        maxPassengerCount: {type: integer}
        maxUnpaidSeatCount: {type: integer}
        maxNameLength: {type: integer}
        nikLength: {type: integer}
        passportMinLength: {type: integer}
        passportMaxLength: {type: integer}
        maxImageBytes: {type: integer}
        maxListingPhotoCount: {type: integer}
        maxCapacity: {type: integer}
        maxPriceIdr: {type: integer}
        maxRecurrenceDays: {type: integer}
        cautionWaveHeightM: {type: number}
        dangerWaveHeightM: {type: number}
        staleForecastHours: {type: integer}
        supportPhone: {type: string}
        privacyUrl: {type: string}

    Profile:
      type: object
      additionalProperties: false
      required:
        [
          id,
          authUserId,
          name,
          phone,
          photoUrl,
          language,
          role,
          notificationsEnabled,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        authUserId: {type: string}
        name:
          type: string
          description: Empty until the traveller gives one.
        phone: {type: string}
        photoUrl:
          type: string
          nullable: true
          description: Signed URL.
        language: {$ref: '#/components/schemas/Language'}
        role: {type: string, enum: [traveller, operator]}
        notificationsEnabled: {type: boolean}

    PassengerInput:
      type: object
      additionalProperties: false
      required: [fullName, idType, idNumber]
      properties:
        fullName: {type: string, minLength: 1, maxLength: 100}
        idType: {$ref: '#/components/schemas/IdType'}
        idNumber:
          type: string
          maxLength: 40
          description: Spaces, dots and hyphens are ignored.
        phone: {type: string, maxLength: 40, nullable: true}

    SavedPassenger:
      type: object
      additionalProperties: false
      required: [id, fullName, idType, idNumber, phone]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        fullName: {type: string}
        idType: {$ref: '#/components/schemas/IdType'}
        idNumber: {type: string}
        phone: {type: string, nullable: true}

    Notification:
      type: object
      additionalProperties: false
      required: [id, bookingId, kind, title, body, createdAt, readAt]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        bookingId: {$ref: '#/components/schemas/NullableId'}
        kind:
          type: string
          enum:
            [
              booking_confirmed,
              booking_rebooked,
              booking_expired,
              booking_cancelled,
              receipt_rejected,
              voyage_delayed,
              voyage_rescheduled,
              voyage_cancelled,
              refund_created,
              refund_sent,
              trip_reminder,
              receipt_uploaded,
              receipt_overdue,
              payment_reversed,
              general,
            ]
          description: '`receipt_uploaded`, `receipt_overdue` and `payment_reversed` go to operators.'
        title: {type: string}
        body: {type: string}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        readAt: {$ref: '#/components/schemas/NullableTimestamp'}

    Departure:
      type: object
      description: One class of a sailing or flight.
      additionalProperties: false
      required:
        [
          id,
          voyageId,
          mode,
          direction,
          carrier,
          vesselOrFlightNo,
          mainlandTerminal,
          departAt,
          arriveAt,
          status,
          statusReason,
          statusNote,
          isDepartureTimeUnknown,
          class,
          fareIdr,
          capacity,
          seatsSold,
          seatsLeft,
          updatedAt,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        voyageId: {$ref: '#/components/schemas/Id'}
        mode: {$ref: '#/components/schemas/Mode'}
        direction: {$ref: '#/components/schemas/Direction'}
        carrier: {type: string}
        vesselOrFlightNo: {type: string}
        mainlandTerminal: {$ref: '#/components/schemas/MainlandTerminal'}
        departAt: {$ref: '#/components/schemas/Timestamp'}
        arriveAt: {$ref: '#/components/schemas/Timestamp'}
        status: {$ref: '#/components/schemas/DepartureStatus'}
        statusReason:
          type: string
          enum: [high_waves, bad_weather, technical, other, null]
          nullable: true
        statusNote: {type: string, nullable: true}
        isDepartureTimeUnknown: {type: boolean}
        class: {$ref: '#/components/schemas/SeatClass'}
        fareIdr: {type: integer}
        capacity: {type: integer}
        seatsSold: {type: integer}
        seatsLeft: {type: integer}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}

    ClassInput:
      type: object
      additionalProperties: false
      required: [class, fareIdr, capacity]
      properties:
        class: {$ref: '#/components/schemas/SeatClass'}
        fareIdr: {$ref: '#/components/schemas/PriceIdr'}
        capacity: {type: integer, minimum: 0, maximum: 5000}

    ScheduleInput:
      type: object
      additionalProperties: false
      required:
        [
          mode,
          direction,
          carrier,
          vesselOrFlightNo,
          mainlandTerminal,
          departAt,
          arriveAt,
          classes,
        ]
      properties:
        mode: {$ref: '#/components/schemas/Mode'}
        direction: {$ref: '#/components/schemas/Direction'}
        carrier: {type: string, minLength: 1, maxLength: 100}
        vesselOrFlightNo: {type: string, minLength: 1, maxLength: 100}
        mainlandTerminal: {$ref: '#/components/schemas/MainlandTerminal'}
        departAt: {$ref: '#/components/schemas/Timestamp'}
        arriveAt: {$ref: '#/components/schemas/Timestamp'}
        classes:
          type: array
          minItems: 1
          maxItems: 3
          items: {$ref: '#/components/schemas/ClassInput'}
        recurrence:
          type: object
          description: Repeats the voyage from the date of `departAt` through `untilDate`, at most 366 days.
          additionalProperties: false
          required: [weekdays, untilDate]
          properties:
            weekdays:
              type: array
              minItems: 1
              maxItems: 7
              items: {type: integer, minimum: 1, maximum: 7}
              description: ISO weekdays in WIB; 1 is Monday.
            untilDate: {$ref: '#/components/schemas/Date'}

    VoyageInput:
      type: object
      additionalProperties: false
      required:
        [
          carrier,
          vesselOrFlightNo,
          mainlandTerminal,
          departAt,
          arriveAt,
          classes,
        ]
      properties:
        carrier: {type: string, minLength: 1, maxLength: 100}
        vesselOrFlightNo: {type: string, minLength: 1, maxLength: 100}
        mainlandTerminal: {$ref: '#/components/schemas/MainlandTerminal'}
        departAt: {$ref: '#/components/schemas/Timestamp'}
        arriveAt: {$ref: '#/components/schemas/Timestamp'}
        classes:
          type: array
          minItems: 1
          maxItems: 3
          items: {$ref: '#/components/schemas/ClassInput'}

    Voyage:
      type: object
      additionalProperties: false
      required:
        [
          id,
          mode,
          direction,
          carrier,
          vesselOrFlightNo,
          mainlandTerminal,
          departAt,
          arriveAt,
          status,
          statusReason,
          statusNote,
          isDepartureTimeUnknown,
          classes,
          isDeletable,
          activeBookingCount,
          paidIdr,
          ticketedPax,
          checkedInPax,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        mode: {$ref: '#/components/schemas/Mode'}
        direction: {$ref: '#/components/schemas/Direction'}
        carrier: {type: string}
        vesselOrFlightNo: {type: string}
        mainlandTerminal: {$ref: '#/components/schemas/MainlandTerminal'}
        departAt: {$ref: '#/components/schemas/Timestamp'}
        arriveAt: {$ref: '#/components/schemas/Timestamp'}
        status: {$ref: '#/components/schemas/DepartureStatus'}
        statusReason:
          type: string
          enum: [high_waves, bad_weather, technical, other, null]
          nullable: true
        statusNote: {type: string, nullable: true}
        isDepartureTimeUnknown: {type: boolean}
        classes:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [departureId, class, fareIdr, capacity, seatsSold]
            properties:
              departureId: {$ref: '#/components/schemas/Id'}
              class: {$ref: '#/components/schemas/SeatClass'}
              fareIdr: {type: integer}
              capacity: {type: integer}
              seatsSold: {type: integer}
        isDeletable: {type: boolean}
        activeBookingCount:
          type: integer
          description: Bookings that a cancellation would cancel.
        paidIdr:
          type: integer
          description: Money that a cancellation would owe.
        ticketedPax: {type: integer}
        checkedInPax: {type: integer}

    ManifestEntry:
      type: object
      additionalProperties: false
      required:
        [
          id,
          bookingId,
          bookingReference,
          bookingStatus,
          class,
          pax,
          fullName,
          idType,
          idNumber,
          phone,
          ticketCode,
          checkedInAt,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        bookingId: {$ref: '#/components/schemas/Id'}
        bookingReference: {type: string}
        bookingStatus: {$ref: '#/components/schemas/BookingStatus'}
        class: {$ref: '#/components/schemas/SeatClass'}
        pax: {type: integer}
        fullName: {type: string}
        idType: {$ref: '#/components/schemas/IdType'}
        idNumber: {type: string, description: Not masked.}
        phone: {type: string, nullable: true}
        ticketCode: {type: string, nullable: true}
        checkedInAt: {$ref: '#/components/schemas/NullableTimestamp'}

    Photo:
      type: object
      additionalProperties: false
      required: [id, url, thumbnailUrl]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        url: {type: string}
        thumbnailUrl: {type: string}

    TourInput:
      type: object
      description: Needs a title in at least one language.
      additionalProperties: false
      required: [durationHours, priceIdr, maxParticipants]
      properties:
        titleId: {type: string, maxLength: 120, default: ''}
        titleEn: {type: string, maxLength: 120, default: ''}
        descId: {type: string, maxLength: 2000, default: ''}
        descEn: {type: string, maxLength: 2000, default: ''}
        itineraryId:
          type: array
          maxItems: 30
          items: {type: string, maxLength: 200}
          default: []
        itineraryEn:
          type: array
          maxItems: 30
          items: {type: string, maxLength: 200}
          default: []
        includedId:
          type: array
          maxItems: 30
          items: {type: string, maxLength: 200}
          default: []
        includedEn:
          type: array
          maxItems: 30
          items: {type: string, maxLength: 200}
          default: []
        durationHours: {type: integer, minimum: 1, maximum: 240}
        priceIdr: {$ref: '#/components/schemas/PriceIdr'}
        maxParticipants: {type: integer, minimum: 1, maximum: 5000}
        photoIds:
          type: array
          maxItems: 10
          items: {$ref: '#/components/schemas/Id'}
          default: []
        active: {type: boolean, default: true}

    Tour:
      type: object
      additionalProperties: false
      required:
        [
          id,
          titleId,
          titleEn,
          descId,
          descEn,
          itineraryId,
          itineraryEn,
          includedId,
          includedEn,
          durationHours,
          priceIdr,
          maxParticipants,
          photoIds,
          photos,
          thumbnails,
          active,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        titleId: {type: string}
        titleEn: {type: string}
        descId: {type: string}
        descEn: {type: string}
        itineraryId:
          type: array
          items: {type: string}
          description: One stop per line; a line may start with a time, such as `08:00`.
        itineraryEn: {type: array, items: {type: string}}
        includedId: {type: array, items: {type: string}}
        includedEn: {type: array, items: {type: string}}
        durationHours: {type: integer}
        priceIdr: {type: integer}
        maxParticipants: {type: integer}
        photoIds:
          type: array
          items: {$ref: '#/components/schemas/Id'}
        photos:
          type: array
          items: {type: string}
          description: Full-size image URLs.
        thumbnails:
          type: array
          items: {type: string}
          description: Thumbnail URLs, in the same order.
        active: {type: boolean}

    PlaceInput:
      type: object
      description: Needs a name in at least one language, and coordinates unless `kind` is `culinary`.
      additionalProperties: false
      required: [kind, area]
      properties:
        kind: {$ref: '#/components/schemas/PlaceKind'}
        nameId: {type: string, maxLength: 120, default: ''}
        nameEn: {type: string, maxLength: 120, default: ''}
        descId: {type: string, maxLength: 2000, default: ''}
        descEn: {type: string, maxLength: 2000, default: ''}
        area: {type: string, minLength: 1, maxLength: 100}
        lat:
          type: number
          minimum: -90
          maximum: 90
          nullable: true
        lng:
          type: number
          minimum: -180
          maximum: 180
          nullable: true
        priceHint: {type: string, maxLength: 100, nullable: true}
        photoIds:
          type: array
          maxItems: 10
          items: {$ref: '#/components/schemas/Id'}
          default: []
        active: {type: boolean, default: true}

    Place:
      type: object
      additionalProperties: false
      required:
        [
          id,
          kind,
          nameId,
          nameEn,
          descId,
          descEn,
          area,
          lat,
          lng,
          priceHint,
          photoIds,
          photos,
          thumbnails,
          active,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        kind: {$ref: '#/components/schemas/PlaceKind'}
        nameId: {type: string}
        nameEn: {type: string}
        descId: {type: string}
        descEn: {type: string}
        area: {type: string}
        lat: {type: number, nullable: true}
        lng: {type: number, nullable: true}
        priceHint: {type: string, nullable: true}
        photoIds:
          type: array
          items: {$ref: '#/components/schemas/Id'}
        photos:
          type: array
          items: {type: string}
          description: Full-size image URLs.
        thumbnails:
          type: array
          items: {type: string}
          description: Thumbnail URLs, in the same order.
        active: {type: boolean}

    ShuttleFareInput:
      type: object
      additionalProperties: false
      required: [port, zone, vehicle, seats, priceIdr]
      properties:
        port: {$ref: '#/components/schemas/Port'}
        zone: {type: string, minLength: 1, maxLength: 100}
        vehicle: {$ref: '#/components/schemas/Vehicle'}
        seats: {type: integer, minimum: 1, maximum: 40}
        priceIdr: {$ref: '#/components/schemas/PriceIdr'}
        active: {type: boolean, default: true}

    ShuttleFare:
      type: object
      additionalProperties: false
      required: [id, port, zone, vehicle, seats, priceIdr, active]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        port: {$ref: '#/components/schemas/Port'}
        zone: {type: string}
        vehicle: {$ref: '#/components/schemas/Vehicle'}
        seats: {type: integer}
        priceIdr: {type: integer}
        active: {type: boolean}

    WeatherForecast:
      type: object
      additionalProperties: false
      required:
        [
          id,
          areaCode,
          areaName,
          validFrom,
          validTo,
          weather,
          weatherCode,
          windKt,
          windFrom,
          waveMinM,
          waveMaxM,
          warningLevel,
          isIncomplete,
          fetchedAt,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        areaCode: {$ref: '#/components/schemas/WeatherArea'}
        areaName: {type: string}
        validFrom: {$ref: '#/components/schemas/Timestamp'}
        validTo: {$ref: '#/components/schemas/Timestamp'}
        weather: {type: string, description: BMKG's own label.}
        weatherCode:
          type: string
          enum:
            [
              unknown,
              clear,
              partly_cloudy,
              cloudy,
              overcast,
              haze,
              fog,
              smoke,
              light_rain,
              moderate_rain,
              heavy_rain,
              very_heavy_rain,
              extreme_rain,
              lightning,
              thunderstorm,
            ]
        windKt: {type: integer, nullable: true}
        windFrom:
          type: string
          enum:
            [
              north,
              northeast,
              east,
              southeast,
              south,
              southwest,
              west,
              northwest,
              null,
            ]
          nullable: true
        waveMinM: {type: number}
        waveMaxM: {type: number}
        warningLevel: {type: string, enum: [none, caution, danger]}
        isIncomplete:
          type: boolean
          description: An area of the crossing has no data for this period.
        fetchedAt: {$ref: '#/components/schemas/Timestamp'}

    BookingInput:
      type: object
      description: |
        Required fields by `type`:

        - `ferry`, `flight`: `departureId`, and either `passengers` or `sourceBookingId`
        - `tour`: `tourId`, `serviceDate`, `pax`
        - `shuttle`: `shuttleFareId`, `shuttleDirection`, `pickupAt`, `pickupAddress`, `pax`
      additionalProperties: false
      required: [type, expectedTotalIdr]
      properties:
        type: {$ref: '#/components/schemas/BookingType'}
        expectedTotalIdr: {$ref: '#/components/schemas/AmountIdr'}
        departureId: {$ref: '#/components/schemas/Id'}
        passengers:
          type: array
          minItems: 1
          maxItems: 10
          items: {$ref: '#/components/schemas/PassengerInput'}
        sourceBookingId: {$ref: '#/components/schemas/Id'}
        tourId: {$ref: '#/components/schemas/Id'}
        serviceDate: {$ref: '#/components/schemas/Date'}
        pax: {type: integer, minimum: 1, maximum: 5000}
        shuttleFareId: {$ref: '#/components/schemas/Id'}
        shuttleDirection:
          type: string
          enum: [pickup_from_port, drop_at_port]
        pickupAt: {$ref: '#/components/schemas/Timestamp'}
        pickupAddress: {type: string, minLength: 1, maxLength: 300}

    DepartureTrip:
      type: object
      additionalProperties: false
      required:
        [
          voyageId,
          mode,
          direction,
          carrier,
          vesselOrFlightNo,
          mainlandTerminal,
          departAt,
          arriveAt,
          status,
          statusReason,
          statusNote,
          isDepartureTimeUnknown,
          class,
        ]
      properties:
        voyageId: {$ref: '#/components/schemas/Id'}
        mode: {$ref: '#/components/schemas/Mode'}
        direction: {$ref: '#/components/schemas/Direction'}
        carrier: {type: string}
        vesselOrFlightNo: {type: string}
        mainlandTerminal: {$ref: '#/components/schemas/MainlandTerminal'}
        departAt: {$ref: '#/components/schemas/Timestamp'}
        arriveAt: {$ref: '#/components/schemas/Timestamp'}
        status: {$ref: '#/components/schemas/DepartureStatus'}
        statusReason:
          type: string
          enum: [high_waves, bad_weather, technical, other, null]
          nullable: true
        statusNote: {type: string, nullable: true}
        isDepartureTimeUnknown: {type: boolean}
        class: {$ref: '#/components/schemas/SeatClass'}

    TourTrip:
      type: object
      additionalProperties: false
      required: [titleId, titleEn, durationHours]
      properties:
        titleId: {type: string}
        titleEn: {type: string}
        durationHours: {type: integer}

    ShuttleTrip:
      type: object
      additionalProperties: false
      required: [port, zone, vehicle]
      properties:
        port: {$ref: '#/components/schemas/Port'}
        zone: {type: string}
        vehicle: {$ref: '#/components/schemas/Vehicle'}

    BookingPassenger:
      type: object
      additionalProperties: false
      required: [id, fullName, idType, idNumber]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        fullName: {type: string}
        idType:
          type: string
          enum: [nik, passport, null]
          nullable: true
        idNumber:
          type: string
          nullable: true
          description: Masked to the last four characters, as `****0003`.

    Booking:
      type: object
      additionalProperties: false
      required:
        [
          id,
          bookingReference,
          profileId,
          type,
          departureId,
          tourId,
          shuttleFareId,
          shuttleDirection,
          serviceDate,
          startAt,
          pickupAt,
          pickupAddress,
          pax,
          subtotalIdr,
          feeIdr,
          totalIdr,
          status,
          statusReason,
          contactPhone,
          createdAt,
          expiresAt,
          trip,
          passengers,
          payments,
          refunds,
          statusHistory,
          ticket,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        bookingReference: {type: string}
        profileId: {$ref: '#/components/schemas/Id'}
        type: {$ref: '#/components/schemas/BookingType'}
        departureId: {$ref: '#/components/schemas/NullableId'}
        tourId: {$ref: '#/components/schemas/NullableId'}
        shuttleFareId: {$ref: '#/components/schemas/NullableId'}
        shuttleDirection:
          type: string
          enum: [pickup_from_port, drop_at_port, null]
          nullable: true
        serviceDate: {$ref: '#/components/schemas/Date'}
        startAt:
          description: Departure or pickup time; for a tour, the start of `serviceDate`.
          allOf:
            - {$ref: '#/components/schemas/Timestamp'}
        pickupAt: {$ref: '#/components/schemas/NullableTimestamp'}
        pickupAddress: {type: string, nullable: true}
        pax: {type: integer}
        subtotalIdr: {type: integer}
        feeIdr: {type: integer}
        totalIdr: {type: integer}
        status: {$ref: '#/components/schemas/BookingStatus'}
        statusReason: {$ref: '#/components/schemas/BookingStatusReason'}
        contactPhone: {type: string, nullable: true}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        expiresAt: {$ref: '#/components/schemas/Timestamp'}
        trip:
          oneOf:
            - {$ref: '#/components/schemas/DepartureTrip'}
            - {$ref: '#/components/schemas/TourTrip'}
            - {$ref: '#/components/schemas/ShuttleTrip'}
        passengers:
          type: array
          items: {$ref: '#/components/schemas/BookingPassenger'}
        payments:
          type: array
          items: {$ref: '#/components/schemas/Payment'}
          description: Oldest first.
        refunds:
          type: array
          items: {$ref: '#/components/schemas/Refund'}
          description: Oldest first.
        statusHistory:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [status, reason, note, actor, createdAt]
            properties:
              status: {$ref: '#/components/schemas/BookingStatus'}
              reason: {$ref: '#/components/schemas/BookingStatusReason'}
              note:
                type: string
                nullable: true
                description: The operator's own words.
              actor:
                type: string
                enum: [traveller, operator, provider, system]
              createdAt: {$ref: '#/components/schemas/Timestamp'}
          description: Oldest first.
        ticket:
          type: object
          additionalProperties: false
          required: [id, bookingId, code, issuedAt, checkedInAt]
          properties:
            id: {$ref: '#/components/schemas/Id'}
            bookingId: {$ref: '#/components/schemas/Id'}
            code: {type: string}
            issuedAt: {$ref: '#/components/schemas/Timestamp'}
            checkedInAt: {$ref: '#/components/schemas/NullableTimestamp'}
          nullable: true

    Ticket:
      type: object
      additionalProperties: false
      required: [id, bookingId, code, issuedAt, checkedInAt, booking]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        bookingId: {$ref: '#/components/schemas/Id'}
        code: {type: string}
        issuedAt: {$ref: '#/components/schemas/Timestamp'}
        checkedInAt: {$ref: '#/components/schemas/NullableTimestamp'}
        booking: {$ref: '#/components/schemas/Booking'}

    BankAccount:
      type: object
      additionalProperties: false
      required: [bankName, accountNumber, accountHolder]
      properties:
        bankName: {type: string, minLength: 1, maxLength: 100}
        accountNumber: {type: string, minLength: 1, maxLength: 40}
        accountHolder: {type: string, minLength: 1, maxLength: 100}
      nullable: true

    Payment:
      type: object
      additionalProperties: false
      required:
        [
          id,
          bookingId,
          method,
          status,
          amountIdr,
          receivedIdr,
          reversedIdr,
          providerRef,
          paymentUrl,
          bankAccount,
          receiptUrl,
          receiptUploadedAt,
          rejectReason,
          createdAt,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        bookingId: {$ref: '#/components/schemas/Id'}
        method: {$ref: '#/components/schemas/PaymentMethod'}
        status:
          type: string
          enum: [pending, under_review, paid, failed, rejected]
        amountIdr: {type: integer}
        receivedIdr: {type: integer}
        reversedIdr: {type: integer}
        providerRef: {type: string, nullable: true}
        paymentUrl:
          type: string
          nullable: true
          description: The hosted card page.
        bankAccount: {$ref: '#/components/schemas/BankAccount'}
        receiptUrl:
          type: string
          nullable: true
          description: Signed URL.
        receiptUploadedAt: {$ref: '#/components/schemas/NullableTimestamp'}
        rejectReason: {type: string, nullable: true}
        createdAt: {$ref: '#/components/schemas/Timestamp'}

    Refund:
      type: object
      description: "`bankAccount.accountNumber` is masked, except in the operator's refund queue."
      additionalProperties: false
      required:
        [
          id,
          bookingId,
          paymentId,
          method,
          amountIdr,
          reason,
          status,
          isProviderRefused,
          bankAccount,
          bankReference,
          createdAt,
          requestedAt,
          completedAt,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        bookingId: {$ref: '#/components/schemas/Id'}
        paymentId: {$ref: '#/components/schemas/Id'}
        method: {$ref: '#/components/schemas/PaymentMethod'}
        amountIdr: {type: integer}
        reason:
          type: string
          enum:
            [
              voyage_cancelled,
              booking_cancelled,
              duplicate_payment,
              late_payment,
              receipt_rejected,
              underpayment,
              overpayment,
            ]
        status:
          type: string
          enum: [unclaimed, requested, completed, voided]
        isProviderRefused:
          type: boolean
          description: The card provider refused it, so an operator sends it.
        bankAccount: {$ref: '#/components/schemas/BankAccount'}
        bankReference: {type: string, nullable: true}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        requestedAt: {$ref: '#/components/schemas/NullableTimestamp'}
        completedAt: {$ref: '#/components/schemas/NullableTimestamp'}

    ReceiptReview:
      type: object
      additionalProperties: false
      required:
        [id, dueAt, isOverdue, duplicateBookingReferences, payment, booking]
      properties:
        id:
          description: The payment ID.
          allOf:
            - {$ref: '#/components/schemas/Id'}
        dueAt: {$ref: '#/components/schemas/Timestamp'}
        isOverdue: {type: boolean}
        duplicateBookingReferences:
          type: array
          items: {type: string}
          description: Other bookings for which the same image was uploaded.
        payment: {$ref: '#/components/schemas/Payment'}
        booking: {$ref: '#/components/schemas/Booking'}

    RefundQueueItem:
      type: object
      additionalProperties: false
      required: [id, refund, booking]
      properties:
        id:
          description: The refund ID.
          allOf:
            - {$ref: '#/components/schemas/Id'}
        refund: {$ref: '#/components/schemas/Refund'}
        booking: {$ref: '#/components/schemas/Booking'}

    Reversal:
      type: object
      additionalProperties: false
      required: [id, reversedAt, payment, booking]
      properties:
        id:
          description: The payment ID.
          allOf:
            - {$ref: '#/components/schemas/Id'}
        reversedAt: {$ref: '#/components/schemas/Timestamp'}
        payment: {$ref: '#/components/schemas/Payment'}
        booking: {$ref: '#/components/schemas/Booking'}

    OperatorSummary:
      type: object
      additionalProperties: false
      required:
        [
          date,
          voyages,
          receiptCount,
          overdueReceiptCount,
          nextReviewDueAt,
          refundCount,
          refundIdr,
          pickupCount,
          receivedTodayIdr,
        ]
      properties:
        date: {$ref: '#/components/schemas/Date'}
        voyages:
          type: array
          items: {$ref: '#/components/schemas/Voyage'}
        receiptCount: {type: integer}
        overdueReceiptCount: {type: integer}
        nextReviewDueAt: {$ref: '#/components/schemas/NullableTimestamp'}
        refundCount:
          type: integer
          description: Requested refunds that an operator must send.
        refundIdr: {type: integer}
        pickupCount: {type: integer}
        receivedTodayIdr: {type: integer}

    SalesReport:
      type: object
      additionalProperties: false
      required:
        [
          from,
          to,
          receivedIdr,
          paymentCount,
          receivedByMethod,
          receivedByProduct,
          refundsOutstandingIdr,
          refundedIdr,
          reversedIdr,
          days,
        ]
      properties:
        from: {$ref: '#/components/schemas/Date'}
        to: {$ref: '#/components/schemas/Date'}
        receivedIdr: {type: integer}
        paymentCount: {type: integer}
        receivedByMethod:
          type: object
          additionalProperties: false
          required: [card, transfer]
          properties:
            card: {type: integer}
            transfer: {type: integer}
        receivedByProduct:
          type: object
          additionalProperties: false
          required: [ferry, flight, tour, shuttle]
          properties:
            ferry: {type: integer}
            flight: {type: integer}
            tour: {type: integer}
            shuttle: {type: integer}
        refundsOutstandingIdr:
          type: integer
          description: Refunds created by the end of `to` that are still open.
        refundedIdr:
          type: integer
          description: Refunds completed in the range.
        reversedIdr:
          type: integer
          description: Chargebacks recorded in the range.
        days:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [date, receivedIdr, refundedIdr]
            properties:
              date: {$ref: '#/components/schemas/Date'}
              receivedIdr: {type: integer}
              refundedIdr: {type: integer}

    Download:
      type: object
      additionalProperties: false
      required: [url]
      properties:
        url:
          type: string
          description: Signed URL of an XLSX file.
