import * as v from 'valibot';

export const ReverseGeocodeRequestSchema = v.strictObject({
  latitude: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  longitude: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
});
export type ReverseGeocodeRequest = v.InferOutput<typeof ReverseGeocodeRequestSchema>;

export const ReverseGeocodeResponseSchema = v.object({
  name: v.nullable(v.string()),
  street: v.nullable(v.string()),
  city: v.nullable(v.string()),
  isoCountryCode: v.nullable(v.pipe(v.string(), v.regex(/^[A-Z]{2}$/))),
});
export type ReverseGeocodeResponse = v.InferOutput<typeof ReverseGeocodeResponseSchema>;

/** An App Store signed transaction with its certificate chain has about 6,000 characters. */
const MAX_PURCHASE_TOKEN_LENGTH = 16_000;

export const EntitlementRequestSchema = v.strictObject({
  platform: v.picklist(['ios', 'android']),
  purchaseToken: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_PURCHASE_TOKEN_LENGTH)),
});
export type EntitlementRequest = v.InferOutput<typeof EntitlementRequestSchema>;

export const EntitlementResponseSchema = v.object({
  status: v.picklist(['owned', 'pending', 'not_owned']),
});
export type EntitlementResponse = v.InferOutput<typeof EntitlementResponseSchema>;

/** Product identifier of Plus in both stores. */
export const PLUS_PRODUCT_ID = 'plus';
