// A phone's code is compiled when the app is built, so nothing is gained by rehearsing a screen.
export default function Rehearsal() {
  return null;
}
