const SLIDER_THUMB_WIDTH_PX = 20;

/** Operates controls with real touch events. A control is an accessible name or a locator. */
export const createTouchControls = async page => {
  const session = await page.context().newCDPSession(page);
  const activePoints = new Map();
  let nextTouchId = 0;

  const dispatchTouch = (type, touchPoints = [...activePoints.values()]) =>
    session.send('Input.dispatchTouchEvent', {type, touchPoints});

  const findBounds = async control => {
    const locator =
      typeof control === 'string'
        ? page.getByLabel(control, {exact: true}).filter({visible: true})
        : control;
    // Also waits until the element has stopped moving.
    await locator.scrollIntoViewIfNeeded();
    return locator.boundingBox();
  };

  const findCentre = async control => {
    const {x, y, width, height} = await findBounds(control);
    return {x: x + width / 2, y: y + height / 2};
  };

  const createTouch = position => {
    const point = {...position, id: nextTouchId++};
    return {
      press: () => {
        activePoints.set(point.id, point);
        return dispatchTouch('touchStart');
      },
      moveBy: (deltaX, deltaY) => {
        point.x += deltaX;
        point.y += deltaY;
        return dispatchTouch('touchMove');
      },
      release: async () => {
        if (activePoints.delete(point.id)) {
          await dispatchTouch('touchEnd', [point]);
        }
      },
      /** Cancels every active touch, as the system does. */
      cancel: () => {
        activePoints.clear();
        return dispatchTouch('touchCancel');
      },
    };
  };

  const tapPosition = async position => {
    const touch = createTouch(position);
    // Sent together, so that a slow round trip cannot turn the tap into a hold.
    await Promise.all([touch.press(), touch.release()]);
  };

  return {
    holdControl: async control => {
      const touch = createTouch(await findCentre(control));
      await touch.press();
      return touch;
    },
    tapControl: async control => tapPosition(await findCentre(control)),
    /** `fraction` is the position on the track, from 0 to 1. */
    setSlider: async (control, fraction) => {
      const {x, y, width, height} = await findBounds(control);
      const travelPx = width - SLIDER_THUMB_WIDTH_PX;
      await tapPosition({
        x: x + SLIDER_THUMB_WIDTH_PX / 2 + fraction * travelPx,
        y: y + height / 2,
      });
    },
  };
};
