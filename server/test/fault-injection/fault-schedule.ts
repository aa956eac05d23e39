/**
 * Decides the fault of each call to one service: the first `burstLength` of every `periodLength` calls
 * fail, and each burst takes the next of `faultNames`.
 */
export function createFaultSchedule({ periodLength, burstLength, faultNames }) {
  let callCount = 0;

  const schedule = {
    isEnabled: false,
    faultCount: 0,
    getFaultName() {
      const callIndex = callCount++;
      if (!schedule.isEnabled || callIndex % periodLength >= burstLength) {
        return "none";
      }

      schedule.faultCount++;
      const burstIndex = Math.floor(callIndex / periodLength);
      return faultNames[burstIndex % faultNames.length];
    },
  };
  return schedule;
}
