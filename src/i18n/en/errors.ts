import type { ApiErrorCode } from '@/api/ApiError';

export const errors: Record<ApiErrorCode, string> = {
  already_in_gym: 'You already belong to a gym.',
  forbidden: 'Your account can’t do this.',
  future_date: 'The date is in the future. Choose today or an earlier day.',
  gym_required: 'Join a gym to do this.',
  internal_error: 'Something went wrong on our side. Try again in a moment.',
  invalid_request: 'Some of the details weren’t accepted. Check them and try again.',
  invite_code_invalid: 'No gym uses this code. Check it with your coach.',
  mail_unavailable: 'We couldn’t send the e-mail. Check the address and try again.',
  network_error: 'Can’t reach Underhook right now. Try again.',
  not_found: 'This is no longer available.',
  payload_too_large: 'This is too large to send.',
  rate_limited: 'Too many attempts. Try again later.',
  service_unavailable: 'Underhook is briefly unavailable. Try again in a moment.',
  sign_in_code_expired: 'This code has expired. Ask for a new one.',
  sign_in_code_invalid: 'That code isn’t right. Check the latest e-mail and try again.',
  sign_in_code_voided: 'Too many wrong tries, so this code no longer works. Ask for a new one.',
  training_log_deleted: 'It was deleted on another device. Save it again to keep it.',
  unauthenticated: 'Sign in again to continue.',
};
