/** The values of a queue's `errorCode` that concern the failed job's content and not the printer. */
export const RENDER_ERROR_CODES = ['cardMissing', 'photoMissing', 'renderFailed'];
