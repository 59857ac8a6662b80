category: aarti
deity: lakshmi
language: hi
title:
  hi: लक्ष्मी आरती
  roman: Lakshmi Aarti
  en: Lakshmi Aarti
alternativeTitles:
  [
    Om Jai Lakshmi Mata,
    ॐ जय लक्ष्मी माता,
    Laxmi Aarti,
    Om Jai Laxmi Mata,
    Mahalakshmi Aarti,
    Diwali Aarti,
    लक्ष्मी जी की आरती,
    महालक्ष्मी आरती,
  ]
occasion:
  hi: लक्ष्मी-पूजा के अंत में, विशेषकर शुक्रवार, धनतेरस और दीपावली पर गाई जाती है।
  en: Sung at the close of Lakshmi's worship, especially on Fridays, Dhanteras and Diwali.
verses:
  - hi: |
      ॐ जय लक्ष्मी माता,
      मैया जय लक्ष्मी माता।
      तुमको निशिदिन सेवत,
      हर विष्णू धाता॥
      ॐ जय लक्ष्मी माता॥
    roman: |
      Om jai Lakshmi Mata
      Maiya jai Lakshmi Mata
      Tumko nishidin sevat
      Har Vishnu Dhata
      Om jai Lakshmi Mata
    en: >-
      Om, glory to Mother Lakshmi; Mother, glory to you. Shiv, Vishnu and Brahma serve you night
      and day.
  - hi: |
      उमा रमा ब्रह्माणी,
      तुम ही जग-माता।
      सूर्य-चंद्रमा ध्यावत,
      नारद ऋषि गाता ॥१॥
      ॐ जय लक्ष्मी माता॥
    roman: |
      Uma Ramaa Brahmani
      Tum hi jag-mata
      Surya-Chandrama dhyavat
      Narad rishi gaata
      Om jai Lakshmi Mata
    en: >-
      You are Uma, Ramaa and Brahmani; you alone are the mother of the world. The sun and the
      moon meditate on you, and the sage Narad sings your praise.
  - hi: |
      दुर्गा रूप निरंजनि,
      सुख-संपति दाता।
      जो कोइ तुमको ध्यावत,
      ऋधि-सिधि धन पाता ॥२॥
      ॐ जय लक्ष्मी माता॥
    roman: |
      Durga roop niranjani
      Sukh-sampati data
      Jo koi tumko dhyavat
      Ridhi-sidhi dhan paata
      Om jai Lakshmi Mata
    en: >-
      Stainless one, in the form of Durga you give happiness and plenty. Whoever meditates on
      you gains prosperity, success and wealth.
  - hi: |
      तुम पाताल-निवासिनि,
      तुम ही शुभदाता।
      कर्म-प्रभाव-प्रकाशिनि,
      भवनिधि की त्राता ॥३॥
      ॐ जय लक्ष्मी माता॥
    roman: |
      Tum paataal-nivasini
      Tum hi shubhdata
      Karm-prabhav-prakashini
      Bhavnidhi ki trata
      Om jai Lakshmi Mata
    en: >-
      You dwell in the world below, and you alone give all that is good. You bring the fruit of
      deeds to light, and save us from the ocean of worldly life.
  - hi: |
      जिस घर तुम रहती तहँ,
      सब सद्गुण आता।
      सब संभव हो जाता,
      मन नहिं घबराता ॥४॥
      ॐ जय लक्ष्मी माता॥
    roman: |
      Jis ghar tum rahti tahan
      Sab sadgun aata
      Sab sambhav ho jaata
      Man nahin ghabrata
      Om jai Lakshmi Mata
    en: >-
      Every virtue comes to the home where you live. All things become possible, and the mind is
      not afraid.
  - hi: |
      तुम बिन यज्ञ न होते,
      वस्त्र न हो पाता।
      खान-पान का वैभव,
      सब तुमसे आता ॥५॥
      ॐ जय लक्ष्मी माता॥
    roman: |
      Tum bin yagya na hote
      Vastra na ho paata
      Khaan-paan ka vaibhav
      Sab tumse aata
      Om jai Lakshmi Mata
    en: >-
      Without you no sacrifice is offered and no clothing can be had. All abundance of food and
      drink comes from you.
  - hi: |
      शुभ-गुण-मंदिर सुंदर,
      क्षीरोदधि-जाता।
      रत्न चतुर्दश तुम बिन,
      कोई नहिं पाता ॥६॥
      ॐ जय लक्ष्मी माता॥
    roman: |
      Shubh-gun-mandir sundar
      Kshirodadhi-jaata
      Ratna chaturdash tum bin
      Koi nahin paata
      Om jai Lakshmi Mata
    en: >-
      Beautiful temple of all good qualities, you were born of the ocean of milk. Without you no
      one gains its fourteen treasures.
  - hi: |
      महालक्ष्मी जी की आरति,
      जो कोई नर गाता।
      उर आनंद समाता,
      पाप उतर जाता ॥७॥
      ॐ जय लक्ष्मी माता॥
    roman: |
      Mahalakshmi ji ki aarti
      Jo koi nar gaata
      Ur anand samata
      Paap utar jaata
      Om jai Lakshmi Mata
    en: >-
      Whoever sings this aarti of Mahalakshmi finds the heart filled with joy, and sin falls
      away.
