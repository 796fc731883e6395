export type UploadMeter = ReturnType<typeof createUploadMeter>;

/** The figures for a run's progress bar. */
export function createUploadMeter(
  report: (progress: { bytesDone: number; bytesTotal: number }) => void,
) {
  let bytesDone = 0;
  let bytesLeft = 0;
  const publish = () => report({ bytesDone, bytesTotal: bytesDone + bytesLeft });

  return {
    /** Counts what an earlier run sent of the waiting pages, so that the bar resumes as they do. */
    expect({ sent, left }: { sent: number; left: number }) {
      bytesDone = Math.max(bytesDone, sent);
      bytesLeft = left;
      publish();
    },
    /** Below zero when the drive has lost bytes that it once held. */
    advance(bytes: number) {
      bytesDone += bytes;
      bytesLeft -= bytes;
      publish();
    },
  };
}
