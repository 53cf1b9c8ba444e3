-- Up Migration

-- A copy of bookings.type, which never changes. With it, the sales report reads no booking.
ALTER TABLE payments ADD COLUMN booking_type text;
UPDATE payments SET booking_type = type FROM bookings WHERE bookings.id = booking_id;
ALTER TABLE payments ALTER COLUMN booking_type SET NOT NULL;

-- Down Migration

ALTER TABLE payments DROP COLUMN booking_type;
