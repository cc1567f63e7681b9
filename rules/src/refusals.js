// Every refusal's code, with its HTTP status and the message shown when there is no better one.

export const REFUSALS = {
  invalid: { status: 400, message: 'Check the details and try again' },
  bad_code: {
    status: 400,
    message: 'This link has expired or was already used. Ask for a new one',
  },
  wrong_credentials: { status: 401, message: 'Wrong email or password' },
  signed_out: { status: 401, message: 'You have been signed out. Sign in again' },
  dealership_inactive: { status: 403, message: 'Dealership account inactive' },
  forbidden: { status: 403, message: 'Your role does not allow this' },
  over_limit: { status: 403, message: 'That is over your quote limit' },
  not_found: { status: 404, message: 'Not found' },
  quote_not_higher: { status: 409, message: 'You can only raise your quote' },
  quoting_closed: { status: 409, message: 'Quoting has closed' },
  wrong_status: { status: 409, message: 'That cannot be done now' },
  not_publishable: { status: 409, message: 'This listing is not ready to publish' },
  offer_unavailable: { status: 409, message: 'That offer is not standing' },
  vin_in_use: { status: 409, message: 'Another verified or open listing has this VIN' },
  edit_conflict: { status: 409, message: 'Someone else changed this. Check it and try again' },
  action_settled: { status: 409, message: 'That action already has an outcome' },
  email_in_use: { status: 409, message: 'That email already has an account' },
  licence_in_use: { status: 409, message: 'Another dealership has that licence number' },
  too_large: { status: 413, message: 'That is too large' },
  update_required: {
    status: 426,
    message: 'This version of the app is too old. Update it to carry on',
  },
  too_many_requests: { status: 429, message: 'Too many tries. Wait a little and try again' },
  unavailable: { status: 503, message: 'The server cannot do that right now. Try again shortly' },
};
