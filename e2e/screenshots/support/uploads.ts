/**
 * Runs in the page and stops every upload at 60%. An intercepted upload would
 * keep the capture waiting for it.
 */
export const suspendUploads = (): void => {
  const {send} = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.send = function (body) {
    if (body instanceof FormData) {
      this.upload.dispatchEvent(
        new ProgressEvent('progress', {
          lengthComputable: true,
          loaded: 60,
          total: 100,
        }),
      );
    } else {
      send.call(this, body);
    }
  };
};
