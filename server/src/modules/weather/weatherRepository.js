import sql from 'sql-template-tag';
import {queryRows} from '../../db/query.js';

/** A period of an older issue, served from a stale cache, does not replace a newer one. */
export function upsertForecasts(db, areaCode, periods, now) {
  return queryRows(
    db,
    sql`
      INSERT INTO weather_forecasts (
        area_code, fetched_at, valid_from, valid_to, issued_at, weather, wind_kt, wind_from,
        wave_min_m, wave_max_m)
      SELECT ${areaCode}, ${now}, period.* FROM json_to_recordset(${JSON.stringify(periods)})
        AS period (
          "validFrom" timestamptz, "validTo" timestamptz, "issuedAt" timestamptz, weather text,
          "windKt" integer, "windFrom" text, "waveMinM" float8, "waveMaxM" float8)
      ON CONFLICT (area_code, valid_from) DO UPDATE SET
        issued_at = excluded.issued_at, weather = excluded.weather, wind_kt = excluded.wind_kt,
        wind_from = excluded.wind_from, wave_min_m = excluded.wave_min_m,
        wave_max_m = excluded.wave_max_m, fetched_at = excluded.fetched_at
      WHERE excluded.issued_at >= weather_forecasts.issued_at`,
  );
}

export function updateFetchTimes(db, areaCode, now) {
  return queryRows(
    db,
    sql`
      UPDATE weather_forecasts SET fetched_at = ${now}
      WHERE area_code = ${areaCode} AND valid_to > ${now}`,
  );
}

export function deleteForecastsEndedBefore(db, time) {
  return queryRows(
    db,
    sql`DELETE FROM weather_forecasts WHERE valid_to < ${time}`,
  );
}

export function selectForecasts(db, areaCodes, endingAfter) {
  return queryRows(
    db,
    sql`
      SELECT * FROM weather_forecasts
      WHERE area_code = ANY(${areaCodes}) AND valid_to > ${endingAfter}
      ORDER BY valid_from, area_code`,
  );
}
