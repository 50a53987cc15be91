/** expo-camera takes the browser's default stream, 640 × 480, in which a bill cannot be read. */
export const raiseResolution = async (): Promise<void> => {
  const stream = document.querySelector('video')?.srcObject as MediaStream | null | undefined;
  await stream?.getVideoTracks()[0]?.applyConstraints({ width: { ideal: 2400 }, height: { ideal: 1800 } });
};
