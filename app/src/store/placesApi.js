// Suburbs and towns are looked up on the server, which keeps their table out of the app.
import { ENDPOINTS } from '../config/endpoints';
import { baseApi } from './baseApi';

export const placesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    places: build.query({ query: (params) => ({ url: ENDPOINTS.places, params }) }),
  }),
});
