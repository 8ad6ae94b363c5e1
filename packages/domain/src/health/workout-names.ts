/** Converts a store's identifier, `CoreTraining` or `CORE_TRAINING`, to "Core training". */
export function formatWorkoutName(activityType: string | null): string {
  if (activityType === null) return 'Workout';
  const words = activityType.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/_/g, ' ');
  return words.charAt(0) + words.slice(1).toLowerCase();
}
