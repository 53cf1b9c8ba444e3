import {baseApi} from './baseApi';

const weatherApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /**
     * @param {import('./baseApi').Schemas['WeatherArea']} area
     * @returns {{items: import('./baseApi').Schemas['WeatherForecast'][]}}
     */
    getWeather: build.query({
      query: area => ({url: '/weather', params: {area}}),
      extraOptions: {cacheScope: 'public'},
    }),
  }),
});

export const {getWeather} = weatherApi.endpoints;
