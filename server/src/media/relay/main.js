import {runSupervisedChild} from '../supervisedChild.js';
import {startRelayService} from './relayService.js';

runSupervisedChild(startRelayService);
