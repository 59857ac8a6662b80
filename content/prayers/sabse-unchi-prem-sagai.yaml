category: bhajan
deity: krishna
language: bra
title:
  hi: सबसों ऊँची प्रेम सगाई
  roman: Sabson Oonchi Prem Sagai
  en: Sabse Unchi Prem Sagai
alternativeTitles: [Sabse Oonchi Prem Sagai, Surdas Bhajan, सबसे ऊँची प्रेम सगाई, सूरदास भजन]
author:
  hi: सूरदास
  en: Surdas
occasion:
  hi: सत्संग, भागवत कथा और श्रीकृष्ण के कीर्तन में गाया जाता है।
  en: Sung in satsang, at the Bhagavat Katha and in kirtan for Krishna.
verses:
  - hi: |
      सबसों ऊँची प्रेम सगाई॥
    roman: |
      Sabson oonchi prem sagai
    en: >-
      Highest of all is the bond of love.
  - hi: |
      दुरजोधन के मेवा त्यागे,
      साग बिदुर घर खाई ॥१॥
      सबसों ऊँची प्रेम सगाई॥
    roman: |
      Durjodhan ke meva tyage
      Saag Bidur ghar khaai
      Sabson oonchi prem sagai
    en: >-
      He refused the delicacies of Duryodhan, and ate plain greens in the house of Vidur.
  - hi: |
      जूठे फल सबरी के खाए,
      बहु बिधि स्वाद बताई।
      प्रेम के बस नृप सेवा कीन्हीं,
      आप बने हरि नाई ॥२॥
      सबसों ऊँची प्रेम सगाई॥
    roman: |
      Joothe phal Sabri ke khaaye
      Bahu bidhi swad batai
      Prem ke bas nrip seva kinhin
      Aap bane Hari naai
      Sabson oonchi prem sagai
    en: >-
      He ate the fruit that Shabari had already tasted, and praised its flavour in many ways.
      Ruled by love, he waited on a king; Hari himself became a barber.
  - hi: |
      राजसु-जग्य जुधिष्ठिर कीन्हों,
      तामें जूँठ उठाई।
      प्रेम के बस पारथ रथ हाँक्यो,
      भूलि गए ठकुराई ॥३॥
      सबसों ऊँची प्रेम सगाई॥
    roman: |
      Rajasu-jagya Judhishthir kinhon
      Taamein joonth uthai
      Prem ke bas Parath rath haankyo
      Bhooli gaye thakurai
      Sabson oonchi prem sagai
    en: >-
      When Yudhishthir held the Rajasuya sacrifice, he cleared away the used leaf plates. Ruled
      by love, he drove Arjun's chariot, and forgot that he was the Lord.
  - hi: |
      ऐसी प्रीति बढ़ी बृंदाबन,
      गोपिन नाच नचाई।
      सूर कूर इहि लायक नाहीं,
      कहँ लगि करौं बड़ाई ॥४॥
      सबसों ऊँची प्रेम सगाई॥
    roman: |
      Aisi preeti badhi Brindaban
      Gopin naach nachai
      Soor koor ihi laayak nahin
      Kahan lagi karaun badaai
      Sabson oonchi prem sagai
    en: >-
      Such love grew in Vrindavan that the milkmaids made him dance. Sur is dull and unworthy of
      this; how far can I tell his greatness?
