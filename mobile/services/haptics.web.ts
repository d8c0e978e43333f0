export const hapticTick = (): void => undefined;
export const hapticSuccess = (): void => undefined;
