import { clampPoint, convertFractionToPixel, type Point, type Rectangle } from '@pc-mouse-control/protocol/geometry';
import type { Message } from '@pc-mouse-control/protocol/messages/message';
import type { InputInjector } from '../../platform/input';
import { InjectedInput } from '../input/injected-input';

/** Injects a viewer's input. The pointer stays on the viewed monitor, where the viewer can see it. */
export class ViewerInput {
  private readonly injectedInput: InjectedInput;
  /** The part of earlier relative moves that was smaller than a pixel. */
  private remainder: Point = { x: 0, y: 0 };

  constructor(private readonly injector: InputInjector) {
    this.injectedInput = new InjectedInput(injector);
  }

  applyMessage(message: Message, monitorBounds: Rectangle): void {
    switch (message.t) {
      case 'moveTo':
        return this.injector.movePointer(convertFractionToPixel(message, monitorBounds));
      case 'move':
        return this.movePointerBy(message.dx + this.remainder.x, message.dy + this.remainder.y, monitorBounds);
      case 'button':
        return this.injectedInput.setButton(message.b, message.down);
      case 'scroll':
        return this.injectedInput.scrollWheel(message.dx ?? 0, message.dy);
      case 'key':
        return this.injectedInput.applyKey(message);
    }
  }

  releaseAll(): void {
    this.injectedInput.releaseAll();
  }

  private movePointerBy(dx: number, dy: number, monitorBounds: Rectangle): void {
    const { x, y } = this.injector.getPointerPosition();
    this.remainder = { x: dx - Math.round(dx), y: dy - Math.round(dy) };
    this.injector.movePointer(clampPoint({ x: x + Math.round(dx), y: y + Math.round(dy) }, monitorBounds));
  }
}
