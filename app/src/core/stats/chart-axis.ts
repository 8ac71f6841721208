interface ChartAxis {
  /** 1, 2 or 5 times a power of ten. */
  step: number;
  positiveStepCount: number;
  negativeStepCount: number;
}

const TARGET_STEP_COUNT = 5;

/** A value axis with round steps that covers zero and all of `values`. */
export function getChartAxis(values: number[]): ChartAxis {
  const max = Math.max(0, ...values);
  const min = Math.min(0, ...values);
  const minStep = Math.max(1, (max - min) / TARGET_STEP_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  return {
    step,
    positiveStepCount: Math.max(1, Math.ceil(max / step)),
    negativeStepCount: Math.ceil(Math.abs(min) / step),
  };
}
