/** `refused` can be asked again. `blocked` is changed only in the system's settings. */
export type CameraProblem = 'refused' | 'blocked' | 'unavailable';

export interface QrCameraProps {
  /** The camera is let go while this is false, as it is during Android's permission prompt. */
  active: boolean;
  /** Called for as long as a code is in view. */
  onCode: (text: string) => void;
  onProblem: (problem: CameraProblem) => void;
}
