category: aarti
deity: dattatreya
language: mr
title:
  hi: दत्त आरती
  roman: Datta Aarti
  en: Datta Aarti
alternativeTitles:
  [
    Trigunatmak Traimurti,
    त्रिगुणात्मक त्रैमूर्ती,
    Dattatreya Aarti,
    Dattachi Aarti,
    Jai Shri Gurudatta,
    दत्ताची आरती,
    दत्तात्रेय आरती,
  ]
author:
  hi: संत एकनाथ
  en: Sant Eknath
occasion:
  hi: गुरुवार, दत्त जयंती और गुरु पूर्णिमा पर गाई जाने वाली मराठी आरती है।
  en: The Marathi aarti of Dattatreya, sung on Thursdays, Datta Jayanti and Guru Purnima.
verses:
  - hi: |
      त्रिगुणात्मक त्रैमूर्ती दत्त हा जाणा।
      त्रिगुणी अवतार त्रैलोक्यराणा।
      नेति नेति शब्द न ये अनुमाना।
      सुरवर मुनिजन योगी
      समाधी न ये ध्याना ॥१॥
    roman: |
      Trigunatmak traimurti Datta ha jaana
      Triguni avatar trailokyarana
      Neti neti shabda na ye anumana
      Survar munijan yogi
      Samadhi na ye dhyana
    en: >-
      Know that this Datta is the three forms of God and holds the three qualities of nature. He
      is their incarnation, the king of the three worlds. Scripture can only say, “Not this, not
      this”; reason cannot reach him, nor can gods, sages and yogis in their deepest meditation.
  - hi: |
      जय देव जय देव जय श्री गुरुदत्ता।
      आरती ओवाळिता हरली भवचिंता॥
    roman: |
      Jai Dev jai Dev jai Shri Gurudatta
      Aarti ovalita harli bhavchinta
    en: >-
      Glory to you, Lord, glory to you, Shri Guru Datta. As I wave the lamp before you, the
      cares of the world are gone.
  - hi: |
      सबाह्य अभ्यंतरी तू एक दत्त।
      अभाग्यासी कैची कळेल ही मात।
      पराही परतली तेथे कैचा हा हेत।
      जन्ममरणाचा पुरलासे अंत ॥२॥
      जय देव जय देव जय श्री गुरुदत्ता।
      आरती ओवाळिता हरली भवचिंता॥
    roman: |
      Sabahya abhyantari tu ek Datta
      Abhagyasi kaichi kalel hi maat
      Parahi paratli tethe kaicha ha het
      Janmamaranacha purlase ant
      Jai Dev jai Dev jai Shri Gurudatta
      Aarti ovalita harli bhavchinta
    en: >-
      Without and within, you alone are, Datta. How could the unfortunate understand this? Where
      even the subtlest speech turns back, what desire can remain? There birth and death have
      come to an end.
  - hi: |
      दत्त येऊनिया उभा ठाकला।
      सद्भावे साष्टांगे प्रणिपात केला।
      प्रसन्न होऊनी आशीर्वाद दिधला।
      जन्ममरणाचा फेरा चुकविला ॥३॥
      जय देव जय देव जय श्री गुरुदत्ता।
      आरती ओवाळिता हरली भवचिंता॥
    roman: |
      Datta yeuniya ubha thakla
      Sadbhave sashtange pranipat kela
      Prasanna houni aashirvad didhla
      Janmamaranacha phera chukvila
      Jai Dev jai Dev jai Shri Gurudatta
      Aarti ovalita harli bhavchinta
    en: >-
      Datta came and stood before me, and with a true heart I bowed full length to the ground.
      He was pleased and gave his blessing, and freed me from the round of birth and death.
  - hi: |
      दत्त दत्त ऐसे लागले ध्यान।
      हारपले मन झाले उन्मन।
      मी-तूपणाची झाली बोळवण।
      एका जनार्दनी श्रीदत्तध्यान ॥४॥
      जय देव जय देव जय श्री गुरुदत्ता।
      आरती ओवाळिता हरली भवचिंता॥
    roman: |
      Datta Datta aise lagle dhyan
      Haraple man jhale unman
      Mi-tupanachi jhali bolvan
      Eka Janardani Shri Datta dhyan
      Jai Dev jai Dev jai Shri Gurudatta
      Aarti ovalita harli bhavchinta
    en: >-
      “Datta, Datta” became my one meditation. The mind was lost, and passed beyond itself. The
      sense of I and you was sent on its way. Eknath, disciple of Janardan, dwells in meditation
      on Shri Datta.
