import type { Element } from "domhandler";

import { isFurniture, isUnseen } from "@/services/capture/article/furniture";
import { ancestorsOf } from "@/services/html/nodes";

import { isListing } from "./addresses";
import { challenge, login, type Notice } from "./notices";
import type { Page } from "./page";

const isPasswordField = ({ attribs }: Element) => attribs.type === "password";
const isMessageField = ({ name }: Element) => name === "textarea";
const isCaptcha = ({ attribs }: Element) =>
  /turnstile|captcha/i.test(attribs.action ?? attribs.class ?? "");

const isBesideContent = (element: Element) =>
  element.name === "header" || isFurniture(element) || isUnseen(element);

/** In any language, a brief and nameless page around a password field or a captcha is a wall. */
export function noticeByControls({ url, parsed, metadata }: Page): Notice | undefined {
  const shows = (isControl: (element: Element) => boolean) =>
    parsed.elements.some(
      (element) => isControl(element) && !ancestorsOf(element).some(isBesideContent),
    );

  if (metadata.hasOwnTitle || isListing(url)) return undefined;
  // A form for comments or messages may ask for either.
  if (shows(isMessageField)) return undefined;
  if (shows(isPasswordField)) return login;
  return shows(isCaptcha) ? challenge : undefined;
}
