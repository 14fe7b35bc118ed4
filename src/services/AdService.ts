import type { AdService, RewardResult } from '../types/services';

/** A stand-in for an ad provider: it shows no video and answers at once. */
class AdStandIn implements AdService {
    private nextResult: RewardResult = 'rewarded';

    async showRewarded(): Promise<RewardResult> {
        return this.nextResult;
    }

    setNextResult(result: RewardResult): void {
        this.nextResult = result;
    }
}

export const adService: AdService & Pick<AdStandIn, 'setNextResult'> = new AdStandIn();
