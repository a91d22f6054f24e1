import StatusLabel from '../common/StatusLabel';

const SignalStatus = ({channel}) =>
  channel.hasSignal ? (
    <StatusLabel color="green">Signal present</StatusLabel>
  ) : (
    <StatusLabel>No signal</StatusLabel>
  );

export default SignalStatus;
