// A dealer's mobile. Every call answers with how texts to it now stand.
import { ENDPOINTS } from '../config/endpoints';
import { baseApi } from './baseApi';

const changing = (method, url, what) => ({
  query: (data) => ({ method, url, data, action: { subject: 'texts', what } }),
  async onQueryStarted(_, { dispatch, queryFulfilled }) {
    const { data } = await queryFulfilled.catch(() => ({}));
    if (data) dispatch(textsApi.util.updateQueryData('myTexts', undefined, () => data));
  },
});

export const textsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    myTexts: build.query({ query: () => ENDPOINTS.myTexts }),
    sendMobileCode: build.mutation(
      changing('POST', ENDPOINTS.mobileCode, 'your request for a code'),
    ),
    confirmMobile: build.mutation(changing('POST', ENDPOINTS.confirmMobile, 'your mobile')),
    chooseTexts: build.mutation(changing('PATCH', ENDPOINTS.myTexts, 'your choice of texts')),
    removeMobile: build.mutation(changing('DELETE', ENDPOINTS.myTexts, 'turning off texts')),
  }),
});
