/** The web pages that the Paywall and Settings link to. */
export interface LegalUrls {
  readonly terms: string;
  readonly privacy: string;
}
